/** Bulk work reads or writes this many records at a time, which keeps each step short. */
export const RECORDS_PER_BATCH = 50;

/** Large files cross the native bridge in chunks of this size. */
export const FILE_CHUNK_BYTES = 128 * 1024;
