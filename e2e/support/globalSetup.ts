export { buildWeb as default } from '../../scripts/buildWeb';
