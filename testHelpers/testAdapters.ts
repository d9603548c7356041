import { randomUUID } from 'node:crypto';
import type { ImagePickResult, KeyValueStorage } from '../adapters/types';
import { FakeApi } from '../dev/fakes/fakeApi';
import { createFakeBilling } from '../dev/fakes/fakeBilling';
import {
  createFakeFilePicker,
  createFakeFileSystem,
  createFakeShareSheet,
} from '../dev/fakes/fakeFileSystem';
import { createFakePdfWriter } from '../dev/fakes/fakePdfWriter';
import { createFakeSecureStorage, createFakeStorage } from '../dev/fakes/fakeStorage';
import { encodeTextAsBase64 } from '../domain/textEncoding';
import { TEST_TIMESTAMP } from './builders';

const HOUR_MS = 3_600_000;

function createTestClock() {
  let nowMs = Date.parse(TEST_TIMESTAMP);
  return {
    // Time passes between calls, as it does on a device.
    getNow: () => new Date(nowMs++),
    setTime(timestamp: string) {
      nowMs = Date.parse(timestamp);
    },
    advanceHours(hourCount: number) {
      nowMs += hourCount * HOUR_MS;
    },
  };
}

/** In-memory adapters, with the controls and recorded output that tests need. */
export function createTestAdapters(api = new FakeApi()) {
  const clock = createTestClock();
  const fileSystem = createFakeFileSystem();
  const sharedFiles: { name: string; mimeType: string; text: string }[] = [];
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  const inputs = {
    isConnected: true,
    pickedFile: null as string | Buffer | null,
    pickedImage: { status: 'cancelled' } as ImagePickResult,
  };
  return {
    api,
    inputs,
    sharedFiles,
    clock,
    fileSystem,
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    filePicker: createFakeFilePicker(fileSystem, async () =>
      inputs.pickedFile === null ? null : Buffer.from(inputs.pickedFile).toString('base64'),
    ),
    imagePicker: { pickImage: async () => inputs.pickedImage },
    // The fake PDF file holds the HTML that it was made from.
    pdfWriter: createFakePdfWriter(fileSystem, async html => encodeTextAsBase64(html)),
    shareSheet: createFakeShareSheet(fileSystem, ({ base64, ...file }) =>
      sharedFiles.push({ ...file, text: Buffer.from(base64, 'base64').toString() }),
    ),
    connectivity: {
      subscribe(listener: (isConnected: boolean) => void) {
        connectivityListeners.add(listener);
        listener(inputs.isConnected);
        return () => connectivityListeners.delete(listener);
      },
    },
    setConnected(isConnected: boolean) {
      inputs.isConnected = isConnected;
      connectivityListeners.forEach(listener => listener(isConnected));
    },
    billing: createFakeBilling(clock),
    apiBaseUrl: 'https://api.example' as string | null,
    httpTransport: jest.fn(api.transport),
    generateId: () => randomUUID(),
  };
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;

/** Makes one storage or file write fail, counting from 0. A failed file write is left half done. */
export function failNthWrite({ storage, fileSystem }: TestAdapters, writeIndex: number) {
  const result = { hasFailed: false };
  let writeCount = 0;

  function injectFailure<Args extends unknown[]>(
    write: (...args: Args) => Promise<void>,
    writePartially?: (...args: Args) => Promise<void>,
  ) {
    return async (...args: Args) => {
      if (writeCount++ !== writeIndex) {
        return write(...args);
      }
      result.hasFailed = true;
      await writePartially?.(...args);
      throw new Error('Injected write failure');
    };
  }

  const { writeBase64 } = fileSystem;
  storage.setMany = injectFailure(storage.setMany);
  storage.removeMany = injectFailure(storage.removeMany);
  fileSystem.moveFile = injectFailure(fileSystem.moveFile);
  fileSystem.writeBase64 = injectFailure(writeBase64, (path, base64) =>
    writeBase64(path, base64.slice(0, 8)),
  );
  return result;
}

export function delayWrites(storage: KeyValueStorage, delayMs: number) {
  const { setMany } = storage;
  storage.setMany = entries =>
    new Promise(resolve => setTimeout(resolve, delayMs)).then(() => setMany(entries));
}
