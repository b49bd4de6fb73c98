export const MAX_TEXT_LENGTH = 2_000_000;
/** Empty rows at the end do not count. */
export const MAX_ROW_COUNT = 10_000;
export const MAX_COLUMN_COUNT = 60;
export const MAX_PANEL_COUNT = 50;
