import { type LevelWithSilent, type Logger, pino } from 'pino';

/** Keeps only these fields: the others of a pg or nodemailer error can hold users' data. */
function serializeError({ name, code, stack }: NodeJS.ErrnoException): object {
  return { name, code, stack };
}

/** Writes one JSON object per line to standard output. */
export function createLogger(level: LevelWithSilent = 'info'): Logger {
  return pino({ level, serializers: { error: serializeError } });
}
