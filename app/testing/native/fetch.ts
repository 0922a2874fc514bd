import { EventEmitter } from 'node:events';
import { type ClientRequest, type IncomingMessage, request } from 'node:http';
import { URL } from 'node:url';

import { phone } from '../phone';

interface Init {
  method: string;
  headers: [string, string][];
  credentials: string;
  redirect: string;
}

const MAX_REDIRECTS = 20;

/** Real HTTP with the native side's habits: no backpressure, and only cancel closes a socket. */
class NativeResponse extends EventEmitter {
  head = { status: -1, url: '', headers: [] as [string, string][] };
  queued: Buffer[] = [];
  streaming = false;
  ended = false;

  get _rawHeaders() {
    return this.head.headers;
  }
  get status() {
    return this.head.status;
  }
  get statusText() {
    return '';
  }
  get url() {
    return this.head.url;
  }
  get redirected() {
    return false;
  }

  receive(url: string, message: IncomingMessage) {
    const headers = Object.entries(message.headers).map(([name, value]) => [name, `${value}`]);
    this.head = { status: message.statusCode!, url, headers: headers as [string, string][] };
    message.on('data', (chunk: Buffer) =>
      this.streaming
        ? this.emit('didReceiveResponseData', new Uint8Array(chunk))
        : this.queued.push(chunk),
    );
    message.on('error', () => {});
    message.on('close', () => {
      this.ended = true;
      // As on Android, a break before the first read passes for the end of the body.
      if (this.streaming) {
        this.emit(
          message.complete ? 'didComplete' : 'didFailWithError',
          'unexpected end of stream',
        );
      }
      this.emit('readyForJSFinalization');
    });
  }

  async startStreaming() {
    const queued = new Uint8Array(Buffer.concat(this.queued.splice(0)));
    if (this.ended) {
      return queued;
    }
    this.streaming = true;
    // Android sends this even when it is empty.
    this.emit('didReceiveResponseData', queued);
    return null;
  }

  cancelStreaming() {
    this.streaming = false;
  }

  async wholeBody() {
    if (!this.ended) {
      await new Promise(resolve => this.once('readyForJSFinalization', resolve));
    }
    return Buffer.concat(this.queued);
  }

  async text() {
    return (await this.wholeBody()).toString();
  }

  async arrayBuffer() {
    return new Uint8Array(await this.wholeBody()).buffer;
  }
}

class NativeRequest {
  call: ClientRequest | null = null;

  constructor(private response: NativeResponse) {
    phone.open.add(() => this.cancel());
  }

  async start(url: string, init: Init, body: Uint8Array | null, redirects = 0): Promise<void> {
    const { hostname } = new URL(url);
    if (hostname !== '127.0.0.1' && hostname !== 'localhost') {
      throw new Error(`java.net.UnknownHostException: Unable to resolve host "${hostname}"`);
    }
    const cookie = init.credentials === 'include' && phone.cookies.get(hostname);
    const headers = { ...(cookie && { cookie }), ...Object.fromEntries(init.headers) };
    const message = await new Promise<IncomingMessage>((resolve, reject) => {
      this.call = request(url, { method: init.method, headers, agent: false }, resolve);
      this.call.on('error', () => reject(new Error(`Failed to connect to /${hostname}`)));
      this.call.end(body ? Buffer.from(body) : undefined);
    });
    const { location, 'set-cookie': cookies } = message.headers;
    if (cookies && init.credentials === 'include') {
      phone.cookies.set(hostname, cookies.join('; '));
    }
    if (!location || init.redirect === 'manual') {
      return this.response.receive(url, message);
    }
    message.destroy();
    if (init.redirect === 'error' || redirects === MAX_REDIRECTS) {
      throw new Error('java.net.ProtocolException: Too many follow-up requests');
    }
    return this.start(new URL(location, url).href, init, body, redirects + 1);
  }

  cancel() {
    this.call?.destroy();
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
