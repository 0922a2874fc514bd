import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface Incoming {
  url: URL;
  body: string;
  headers: IncomingMessage['headers'];
}

/** An object is sent as JSON and a number as that status. Anything thrown is a 400. */
type Answer = (incoming: Incoming, response: ServerResponse) => Promise<object | number | void>;

export const serveOnLoopback = async (answer: Answer) => {
  const server = createServer(async (request, response) => {
    const incoming = {
      url: new URL(request.url ?? '/', url),
      body: await text(request),
      headers: request.headers,
    };
    const result = await answer(incoming, response).catch(() => 400);
    if (typeof result === 'number') {
      response.writeHead(result).end();
    } else if (result) {
      response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(result));
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url: string = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const close = async () => {
    server.closeAllConnections();
    await new Promise(resolve => server.close(resolve));
  };
  return { url, close };
};
