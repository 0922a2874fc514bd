import { readTickets, storageFromEnvironment } from '@iptv-player/server';
import type { Ticket } from '@iptv-player/server';

export interface TicketFlags {
  data: string;
  limit: number;
  json?: boolean;
}

/** Anyone can write a ticket, so nothing in one may steer the terminal. */
const printable = (text: string): string =>
  text.replace(/[^\P{Cc}\n\t]/gu, char => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`);

const describe = ({ number, createdAt, topic, replyTo, diagnostics, message }: Ticket): string => {
  const facts = [`#${number}`, new Date(createdAt).toISOString(), topic, replyTo ?? 'no address'];
  const heading = [...facts, ...(diagnostics ? ['with diagnostics'] : [])].join('  ');
  return `${heading}\n${message.replace(/^/gm, '    ')}`;
};

export async function printTickets({ data, limit, json }: TicketFlags): Promise<void> {
  const tickets = await readTickets(storageFromEnvironment(process.env, data), limit);
  const text = json ? JSON.stringify(tickets, null, 2) : tickets.map(describe).join('\n\n');
  console.log(printable(text) || 'There are no tickets.');
}
