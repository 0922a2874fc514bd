export { backendAddress } from './address';
export { backend } from './client';
export { BackendError, type BackendErrorCode } from './errors';
export { sessionToken, watchSessionEnd } from './session';
