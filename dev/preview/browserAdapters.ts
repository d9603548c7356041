import axios, { type AxiosAdapter, AxiosError } from 'axios';
import type { Adapters, Clock } from '../../adapters/types';
import type { BillingService } from '../../domain/billing/billingService';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakeFilePicker, createFakeShareSheet } from '../fakes/fakeFileSystem';
import { createFakePdfWriter } from '../fakes/fakePdfWriter';
import { createFakeSecureStorage } from '../fakes/fakeStorage';
import { BrowserDatePicker, BrowserHtmlView, BrowserSignatureCanvas } from './browserComponents';
import { browserImagePicker, downloadFile, pickFileAsBase64 } from './browserFiles';
import { createBrowserFileSystem, createBrowserStorage } from './browserStorage';
import { readControls, updateControls, watchControls } from './controls';

async function printPdf(html: string): Promise<string> {
  const response = await fetch('/print-pdf', { method: 'POST', body: html });
  if (!response.ok) {
    throw new Error(`POST /print-pdf returned ${response.status}: ${await response.text()}`);
  }
  return response.text();
}

const sendUnlessOffline: AxiosAdapter = config =>
  readControls().network === 'offline'
    ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
    : axios.getAdapter('xhr')(config);

function createControlledBilling(clock: Clock): BillingService {
  const billing = createFakeBilling(clock);
  watchControls(({ plan, storeBehavior }) => billing.setState({ plan, storeBehavior }));
  billing.addChangeListener(() => updateControls(billing.getState()));
  return billing;
}

export async function createBrowserAdapters(): Promise<Adapters> {
  const fileSystem = await createBrowserFileSystem();
  const clock = { getNow: () => new Date() };
  return {
    storage: createBrowserStorage('storage'),
    secureStorage: createFakeSecureStorage(createBrowserStorage('secureStorage')),
    fileSystem,
    filePicker: createFakeFilePicker(fileSystem, pickFileAsBase64),
    imagePicker: browserImagePicker,
    pdfWriter: createFakePdfWriter(fileSystem, printPdf),
    shareSheet: createFakeShareSheet(fileSystem, downloadFile),
    connectivity: {
      subscribe: listener => watchControls(({ network }) => listener(network === 'online')),
    },
    billing: createControlledBilling(clock),
    apiBaseUrl: '/api',
    httpTransport: sendUnlessOffline,
    clock,
    generateId: () => crypto.randomUUID(),
    components: {
      SignatureCanvas: BrowserSignatureCanvas,
      HtmlView: BrowserHtmlView,
      DatePicker: BrowserDatePicker,
    },
  };
}
