// A pull reader for a JSON file that is too large to hold in memory. The streaming JSON libraries
// need TextDecoder, Buffer or Node streams, none of which Hermes has.
//
// It works on byte strings and only finds where each value ends; JSON.parse validates the value.
// No byte of a multi-byte UTF-8 character equals an ASCII one, so a chunk may end anywhere.
import { FileError } from '../errors';
import { BYTES_PER_MB } from '../limits';
import { decodeUtf8 } from '../textEncoding';

/** Resolves to the next bytes of the file, or to an empty string at its end. */
export type ChunkSource = () => Promise<string>;

/** Several times the largest record, to allow for indentation and `\u` escapes. */
const MAX_VALUE_BYTES = 4 * BYTES_PER_MB;
const NOT_FOUND = -1;

const NON_WHITESPACE_PATTERN = /[^ \t\r\n]/g;
const SCALAR_END_PATTERN = /[ \t\r\n,\]}]/g;
const QUOTE_OR_BRACKET_PATTERN = /["[\]{}]/g;

function findPattern(pattern: RegExp, text: string, startIndex: number): number {
  pattern.lastIndex = startIndex;
  return pattern.test(text) ? pattern.lastIndex - 1 : NOT_FOUND;
}

function isEscaped(text: string, index: number): boolean {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === '\\') {
    backslashCount += 1;
  }
  return backslashCount % 2 === 1;
}

function findClosingQuote(text: string, openingIndex: number): number {
  let index = text.indexOf('"', openingIndex + 1);
  while (index !== NOT_FOUND && isEscaped(text, index)) {
    index = text.indexOf('"', index + 1);
  }
  return index;
}

/** Returns the index after the value at `startIndex`, or NOT_FOUND when `text` ends first. */
function findValueEnd(text: string, startIndex: number): number {
  if (!'"[{'.includes(text[startIndex])) {
    return findPattern(SCALAR_END_PATTERN, text, startIndex);
  }
  let depth = 0;
  let index = startIndex;
  while (index !== NOT_FOUND) {
    const character = text[index];
    if (character === '"') {
      index = findClosingQuote(text, index);
    } else {
      depth += character === '{' || character === '[' ? 1 : -1;
    }
    if (index === NOT_FOUND) {
      break;
    }
    if (depth === 0) {
      return index + 1;
    }
    index = findPattern(QUOTE_OR_BRACKET_PATTERN, text, index + 1);
  }
  return NOT_FOUND;
}

function parseValue(byteString: string): unknown {
  const text = decodeUtf8(byteString);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new FileError('backupDamaged', `a value is not valid JSON: ${error}`);
  }
}

export class JsonStreamReader {
  private readonly readChunk: ChunkSource;
  private buffer = '';
  private offset = 0;

  constructor(readChunk: ChunkSource) {
    this.readChunk = readChunk;
  }

  /** Skips whitespace and returns the next character, or an empty string at the end. */
  async peekCharacter(): Promise<string> {
    do {
      const index = findPattern(NON_WHITESPACE_PATTERN, this.buffer, this.offset);
      if (index !== NOT_FOUND) {
        this.offset = index;
        return this.buffer[index];
      }
      this.offset = this.buffer.length;
    } while (await this.fillBuffer());
    return '';
  }

  /** Consumes the next character when it equals `character`. */
  async skipCharacter(character: string): Promise<boolean> {
    const isNext = (await this.peekCharacter()) === character;
    this.offset += isNext ? 1 : 0;
    return isNext;
  }

  async expectCharacter(expectedCharacter: string): Promise<void> {
    if (!(await this.skipCharacter(expectedCharacter))) {
      const character = await this.peekCharacter();
      const code = character === '' ? 'backupTruncated' : 'backupDamaged';
      throw new FileError(code, `expected "${expectedCharacter}", received "${character}"`);
    }
  }

  async readValue(): Promise<unknown> {
    await this.peekCharacter();
    do {
      const endIndex = findValueEnd(this.buffer, this.offset);
      if (endIndex !== NOT_FOUND) {
        const byteString = this.buffer.slice(this.offset, endIndex);
        this.offset = endIndex;
        return parseValue(byteString);
      }
      if (this.buffer.length - this.offset > MAX_VALUE_BYTES) {
        throw new FileError('backupDamaged', `a value must be at most ${MAX_VALUE_BYTES} bytes`);
      }
    } while (await this.fillBuffer());
    throw new FileError('backupTruncated', 'the file ends inside a value');
  }

  /** Reads an array or an object, calling `readItem` to consume each element or member. */
  async readItems(brackets: '[]' | '{}', readItem: () => Promise<void>): Promise<void> {
    await this.expectCharacter(brackets[0]);
    if ((await this.peekCharacter()) !== brackets[1]) {
      do {
        await readItem();
      } while (await this.skipCharacter(','));
    }
    await this.expectCharacter(brackets[1]);
  }

  private async fillBuffer(): Promise<boolean> {
    const chunk = await this.readChunk();
    this.buffer = this.buffer.slice(this.offset) + chunk;
    this.offset = 0;
    return chunk !== '';
  }
}
