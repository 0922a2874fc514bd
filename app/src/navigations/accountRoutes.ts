import type { StackRoute } from './types';

export type AccountParams = Record<never, never>;

export const accountRoutes: StackRoute[] = [];
