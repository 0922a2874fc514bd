/** The TV menu's widths, in canvas units. */
export const STRIP_CLOSED = 100;
export const STRIP_OPEN = 400;
