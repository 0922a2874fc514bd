export const SLOT_MS = 30 * 60_000;
export const GUIDE_SPAN_MS = 3 * 24 * 3_600_000;

export const slotAt = (time: number): number => Math.floor(time / SLOT_MS) * SLOT_MS;
