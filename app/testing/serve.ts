import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { phone } from './phone';

/** A loopback server that records its requests, and closes when the app quits. */
export const serve = async (answer: RequestListener) => {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    answer(request, response);
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const close = () => {
    server.closeAllConnections();
    server.close();
  };
  phone.open.add(close);
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests, close };
};

export const until = async (condition: () => boolean | Promise<boolean>) => {
  const deadline = Date.now() + 20_000;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Still false: ${condition}`);
    }
    await new Promise(resolve => setTimeout(resolve, 5));
  }
};
