import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

/** Under the app's 15 s, so that the user is told that mail failed and not that we did. */
const SMTP_TIMEOUT_MS = 10_000;

export const smtpMailer = (url: string, from: string): Mailer => {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async mail => {
    await transport.sendMail({ ...mail, from });
  };
};

/** For trying the server out on one machine. The subject holds the code. */
export const consoleMailer: Mailer = async ({ to, subject }) => {
  console.log(`Mail to ${to}: ${subject}`);
};
