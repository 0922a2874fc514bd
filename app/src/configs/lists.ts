export const PAGE_SIZE = 60;
/** Pages kept for one list, so that scrolling through a huge one takes no more memory. */
export const KEPT_PAGES = 10;
export const HOME_ROW_LENGTH = 20;
