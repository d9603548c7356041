import { createHash } from 'node:crypto';

export function hashSecret(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}
