export const MAX_FILE_BYTES = 5 * 1024 * 1024;
/** Counts the rows below a file's header, or the names in pasted text. */
export const MAX_ROW_COUNT = 5000;
/** The number of leading rows from which the delimiter, the header and the columns are suggested. */
export const SAMPLE_ROW_COUNT = 50;
