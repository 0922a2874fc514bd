export { clientOf, newDevice, newEmail, signInByEmail } from './client';
export { startIssuer, visitIssuer } from './issuer';
export type { Issuer } from './issuer';
export { startMailbox } from './mailbox';
export type { Mailbox } from './mailbox';
export { startPushService } from './pushService';
