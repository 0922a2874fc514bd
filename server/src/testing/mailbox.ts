import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { smtpMailer } from '../auth/mailer';
import type { Mail } from '../auth/mailer';

export const codeIn = (messages: Mail[], to: string): string => {
  const code = messages.findLast(mail => mail.to === to)?.text.match(/\d{6}/)?.[0];
  if (!code) {
    throw new Error(`No code was mailed to ${to}.`);
  }
  return code;
};

/** A real SMTP server on loopback. Give its `mailer` to `startServer`. */
export const startMailbox = async () => {
  const messages: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const url = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  return {
    url,
    messages,
    mailer: smtpMailer(url, 'Iptv Media Player <codes@example.com>'),
    /** The newest code sent to this address. It has arrived by the time the request succeeds. */
    codeFor: (email: string) => codeIn(messages, email),
    close: () => new Promise<void>(resolve => smtp.close(() => resolve())),
  };
};

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
