export const DELAY_STEP_MS = 100;
export const MAX_DELAY_MS = 10_000;

/** The nearest delay that the control offers. */
export function clampDelay(delayMs: number): number {
  const stepped = Math.round(delayMs / DELAY_STEP_MS) * DELAY_STEP_MS;
  return Math.max(-MAX_DELAY_MS, Math.min(MAX_DELAY_MS, stepped)) || 0;
}
