export * from './model/catalogue';
export * from './model/database';
export * from './model/library';
export * from './model/userData';
export { openLibrary } from './openLibrary';
export { foldText } from './rules/foldText';
export * from './rules/progress';
export * from './rules/staleness';
export { NewerDataError } from './user/migrations';
