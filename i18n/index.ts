import { createInstance } from 'i18next';
import { en } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  showSupportNotice: false,
  // Native text needs no escaping, and the PDF templates escape their own values.
  interpolation: { escapeValue: false },
});

/** The app has one language, so components call this directly and need no subscription. */
export const t = i18n.getFixedT('en');
