export const MAX_CHART_SIDE = 1000;
export const MAX_FILE_BYTES = 100 * 1024 * 1024;
export const MAX_STITCH_COUNT = 2_000_000;
export const MAX_THREAD_COUNT = 1000;

export const MAX_UNDO_COUNT = 50;

export const FREE_PATTERN_COUNT = 2;
export const FREE_ORGANIZER_ITEM_COUNT = 30;
