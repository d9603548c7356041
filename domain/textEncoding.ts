// Hermes has no TextDecoder or Buffer. Its URI functions are native, strict UTF-8 codecs.
// A "byte string" holds one byte per character, as atob returns and btoa expects.
import { FileError } from './errors';

// With the `u` flag a surrogate pair is one code point, so only unpaired surrogates match.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns a byte string. A lone surrogate has no UTF-8 form and becomes U+FFFD. */
export function encodeUtf8(text: string): string {
  return unescape(encodeURIComponent(text.replace(LONE_SURROGATE_PATTERN, '\uFFFD')));
}

/** Keeps a byte order mark. */
export function decodeUtf8(byteString: string): string {
  try {
    return decodeURIComponent(escape(byteString));
  } catch {
    throw new FileError('fileNotUtf8', 'byteString is not valid UTF-8');
  }
}

export function encodeTextAsBase64(text: string): string {
  return btoa(encodeUtf8(text));
}

export function countUtf8Bytes(text: string): number {
  return encodeUtf8(text).length;
}

/** Encodes `text` only when its length alone does not decide. */
export function exceedsUtf8Size(text: string, maxBytes: number): boolean {
  return (
    text.length > maxBytes ||
    (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > maxBytes && countUtf8Bytes(text) > maxBytes)
  );
}
