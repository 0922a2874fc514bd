export { smtpMailer } from './auth/mailer';
export type { Mail, Mailer } from './auth/mailer';
export { optionsFromEnvironment, storageFromEnvironment } from './environment';
export type { LogEntry } from './log';
export type { DatabaseLocation, Limits, ServerOptions } from './options';
export { startServer } from './startServer';
export type { RunningServer } from './startServer';
export { readTickets } from './support/tickets';
export type { Ticket } from './support/tickets';
