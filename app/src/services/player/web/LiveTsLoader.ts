import mpegts from 'mpegts.js';

import { transportFor } from '@services/network/transport';

const { BaseLoader, LoaderErrors, LoaderStatus } = mpegts;
type LoaderError = Parameters<InstanceType<typeof BaseLoader>['onError']>[0];

/**
 * In Chromium, the loader of mpegts.js hangs up only when the next bytes arrive. A stalled channel
 * would keep the account's one connection for ever, so this one aborts.
 */
export class LiveTsLoader extends BaseLoader {
  private readonly download = new AbortController();

  constructor() {
    super('live-ts');
  }

  override open({ url }: { url: string }): void {
    this._status = LoaderStatus.kConnecting;
    this.pump(url).catch(() => this.fail(LoaderErrors.EXCEPTION, -1));
  }

  override abort(): void {
    this._status = LoaderStatus.kComplete;
    this.download.abort();
  }

  override destroy(): void {
    this.abort();
    super.destroy();
  }

  private async pump(url: string): Promise<void> {
    const { signal } = this.download;
    const response = await transportFor('player')({ url, headers: {}, signal });
    if (response.status >= 300) {
      return this.fail(LoaderErrors.HTTP_STATUS_CODE_INVALID, response.status);
    }
    let received = 0;
    for (let piece = await response.read(); piece; piece = await response.read()) {
      this._status = LoaderStatus.kBuffering;
      this.onDataArrival(piece.slice().buffer, received, received + piece.length);
      received += piece.length;
    }
    this._status = LoaderStatus.kComplete;
    this.onComplete(0, received - 1);
  }

  private fail(error: string, code: number): void {
    if (!this.download.signal.aborted) {
      this._status = LoaderStatus.kError;
      // The library's types name the table of errors where they mean one of its values.
      this.onError(error as unknown as LoaderError, { code, msg: '' });
    }
  }
}
