import rateLimit from '@fastify/rate-limit';
import { ApiError } from '@iptv-player/contract';
import type { FastifyInstance } from 'fastify';
import type { Limits } from '../options';
import { MINUTE } from '../time';
import { bearerOf } from './api';

const TRACKED_CALLERS = 50_000;
const KEY_LENGTH = 32;

/** Keeps one caller from swamping this instance. What guards a secret is a quota instead. */
export const addFloodLimits = async (app: FastifyInstance, limits: Limits): Promise<void> => {
  await app.register(rateLimit, { global: false });
  const shared = { timeWindow: MINUTE, cache: TRACKED_CALLERS };
  const byAddress = app.createRateLimit({ ...shared, max: limits.requestsPerMinutePerAddress });
  const byDevice = app.createRateLimit({
    ...shared,
    max: limits.requestsPerMinutePerDevice,
    keyGenerator: request => bearerOf(request).slice(0, KEY_LENGTH),
  });
  app.addHook('onRequest', async request => {
    for (const count of bearerOf(request) ? [byDevice, byAddress] : [byAddress]) {
      const verdict = await count(request);
      if (!verdict.isAllowed && verdict.isExceeded) {
        throw new ApiError('rate_limited', { retryAfterSec: verdict.ttlInSeconds });
      }
    }
  });
};
