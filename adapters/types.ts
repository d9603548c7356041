import type { AxiosRequestConfig } from 'axios';
import type { ComponentType, Ref } from 'react';
import type { BillingService } from '../domain/billing/billingService';
import type { SignatureStroke } from '../domain/signature';

/** At most 500 keys per call and 2 MB per value. Overlapping calls can complete in any order. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: either every entry is written or none is. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/** Paths are absolute. Writes are not atomic and do not create the parent directory. */
export interface FileSystem {
  /** Changes when iOS updates the app, so stored paths must be relative to it. */
  documentsDirectory: string;
  cacheDirectory: string;
  /** Creates missing parents too. Succeeds when the directory exists. */
  makeDirectory(path: string): Promise<void>;
  /** Returns entry names, not paths. */
  listDirectory(path: string): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  readBase64(path: string, range?: ByteRange): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  appendBase64(path: string, base64: string): Promise<void>;
  /** Replaces an existing destination file. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. Succeeds when the path does not exist. */
  removePath(path: string): Promise<void>;
}

export interface PickedFile {
  /** A copy in the cache directory, valid until the next pick. */
  path: string;
  sizeBytes: number;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export type ImagePickResult =
  | { status: 'picked'; base64: string; mimeType: string }
  | { status: 'cancelled' | 'denied' | 'unreadable' };

export interface ImagePicker {
  pickImage(bounds: { maxWidth: number; maxHeight: number }): Promise<ImagePickResult>;
}

export interface PdfWriter {
  /** True when the writer adds no page margins, so the HTML must declare them with `@page`. */
  needsCssPageMargins: boolean;
  /**
   * Writes a US Letter PDF to the cache directory and returns its path.
   * Calls must not overlap, and a call can hang: the caller serializes them and applies a timeout.
   */
  writePdf(html: string): Promise<string>;
}

export interface ShareSheet {
  /** `paths` must be in the cache directory. Resolving does not mean that anything was sent. */
  shareFiles(paths: string[], mimeType: string): Promise<void>;
}

export interface Connectivity {
  /** Reports the current state, then each change. Events can repeat. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** The platform's own subscription store. */
export interface StoreBilling {
  getProducts(productIds: string[]): Promise<{ productId: string; displayPrice: string }[]>;
  /** Answers from the device's own records, so it works offline. */
  getActiveSubscriptions(): Promise<{ productId: string; expiresAtMs?: number }[]>;
  /** Resolves to `purchased`, `cancelled` or `pending`. */
  purchaseProduct(productId: string): Promise<string>;
  restorePurchases(): Promise<void>;
  onSubscriptionsChanged(listener: () => void): { remove(): void };
}

export interface Clock {
  getNow(): Date;
}

export interface SignatureCanvasHandle {
  /** Resolves to no strokes while the canvas is still loading. */
  readStrokes(): Promise<SignatureStroke[]>;
  clearStrokes(): void;
}

/** Fills its parent and draws dark on white. A resize clips it, so remount it on rotation. */
export interface SignatureCanvasProps {
  ref: Ref<SignatureCanvasHandle>;
  onStrokeStart: () => void;
}

/** Fills its parent. Runs no scripts and loads no URL. */
export interface HtmlViewProps {
  html: string;
  accessibilityLabel: string;
  testID?: string;
}

/** Open while mounted: a dialog on Android, an inline calendar on iOS. */
export interface DatePickerProps {
  value: Date;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}

export interface PlatformComponents {
  SignatureCanvas: ComponentType<SignatureCanvasProps>;
  HtmlView: ComponentType<HtmlViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

/** Everything that differs between a phone, the browser preview and tests. */
export interface Adapters {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  fileSystem: FileSystem;
  filePicker: FilePicker;
  imagePicker: ImagePicker;
  pdfWriter: PdfWriter;
  shareSheet: ShareSheet;
  connectivity: Connectivity;
  billing: BillingService;
  /** The sync server's URL, or null in a build that has none. */
  apiBaseUrl: string | null;
  /** The axios adapter that carries requests to `apiBaseUrl`. */
  httpTransport: AxiosRequestConfig['adapter'];
  clock: Clock;
  /** Returns a random UUID. */
  generateId: () => string;
  components: PlatformComponents;
}
