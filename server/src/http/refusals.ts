import { ApiError, ERROR_STATUS } from '@iptv-player/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { logFailure } from '../log';
import type { Log } from '../log';

const fromFastify = ({
  validation,
  validationContext,
  statusCode = 500,
}: FastifyError): ApiError => {
  const [issue] = validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || validationContext;
    return new ApiError('invalid_input', { field, problem: issue.message });
  }
  if (statusCode === 413) {
    return new ApiError('too_large');
  }
  if (statusCode === 400 || statusCode === 415) {
    return new ApiError('invalid_input', { field: 'body', problem: 'unreadable' });
  }
  return new ApiError(statusCode < 500 ? 'not_found' : 'server_error');
};

/** Turns whatever was thrown into one of the API's refusals, and sets the reply's status. */
export const toRefusal = (
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
  log: Log,
): ApiError => {
  const refusal = error instanceof ApiError ? error : fromFastify(error as FastifyError);
  if (refusal.code === 'server_error') {
    logFailure(log, `${request.method} ${request.routeOptions.url}`, error);
  }
  if (refusal.details.retryAfterSec) {
    reply.header('retry-after', refusal.details.retryAfterSec);
  }
  reply.status(ERROR_STATUS[refusal.code]);
  return refusal;
};
