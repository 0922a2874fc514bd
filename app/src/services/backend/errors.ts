import type { ErrorCode, ErrorDetails } from '@iptv-player/contract';

/** The backend's own refusals, and the reasons why no answer came. */
export type BackendErrorCode =
  ErrorCode | 'not_set_up' | 'signed_out' | 'offline' | 'unreachable' | 'timeout' | 'cancelled';

/** The only thing a backend call rejects with. It keeps nothing of the request. */
export class BackendError extends Error {
  override name = 'BackendError';
  readonly code: BackendErrorCode;
  // Private, so that logging the error does not print a sign-in ticket.
  readonly #details: ErrorDetails;

  constructor(code: BackendErrorCode, details: ErrorDetails = {}) {
    super(code);
    this.code = code;
    this.#details = details;
  }

  get details(): ErrorDetails {
    return this.#details;
  }
}
