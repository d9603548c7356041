import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as createUuidV4 } from 'uuid';
import { createStoreBillingService } from '../../services/billing/storeBillingService';
import type { Adapters } from '../types';
import { createNativeConnectivity } from './connectivity';
import { nativeFilePicker, nativeFileSystem } from './fileSystem';
import { nativeImagePicker } from './imagePicker';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeHtmlView } from './NativeHtmlView';
import { NativeSignatureCanvas } from './NativeSignatureCanvas';
import { createNativePdfWriter } from './pdfWriter';
import { nativeSecureStorage } from './secureStorage';
import { nativeShareSheet } from './shareSheet';
import NativeStoreBilling from './specs/NativeStoreBilling';

/** Names the SQLite database that holds users' data, so it must never change. */
const STORAGE_NAME = 'ratewright';

export function createNativeAdapters(apiBaseUrl: string | null): Adapters {
  const storage = createAsyncStorage(STORAGE_NAME);
  const clock = { getNow: () => new Date() };
  return {
    storage,
    secureStorage: nativeSecureStorage,
    fileSystem: nativeFileSystem,
    filePicker: nativeFilePicker,
    imagePicker: nativeImagePicker,
    pdfWriter: createNativePdfWriter(),
    shareSheet: nativeShareSheet,
    connectivity: createNativeConnectivity(),
    billing: createStoreBillingService({ store: NativeStoreBilling, storage, clock }),
    apiBaseUrl,
    httpTransport: 'xhr',
    clock,
    generateId: () => createUuidV4(),
    components: {
      SignatureCanvas: NativeSignatureCanvas,
      HtmlView: NativeHtmlView,
      DatePicker: NativeDatePicker,
    },
  };
}
