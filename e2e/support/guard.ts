import type { BrowserContext } from '@playwright/test';

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

function leavesLoopback(address: string) {
  const { protocol, hostname } = new URL(address);
  return /^(http|ws)s?:$/.test(protocol) && !LOOPBACK.includes(hostname);
}

/** Adds to `violations` each uncaught error and each request for another machine. */
export function guardContext(context: BrowserContext, violations: string[]) {
  const check = (address: string) => {
    if (leavesLoopback(address)) {
      violations.push(`A request left loopback: ${address}`);
    }
  };
  context.on('weberror', event => {
    violations.push(`Uncaught error: ${event.error().stack || event.error().message}`);
  });
  context.on('request', request => check(request.url()));
  context.on('page', page => page.on('websocket', socket => check(socket.url())));
}
