import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';
import type { SecureStorage } from '../types';

// The default access control prompts for biometrics on every read.
const OPTIONS = { accessControl: 'none' } as const;

export const nativeSecureStorage: SecureStorage = {
  async getItem(key) {
    return (await getItem(key, OPTIONS))?.value ?? null;
  },
  async setItem(key, value) {
    await setItem(key, value, OPTIONS);
  },
  async removeItem(key) {
    await deleteItem(key, OPTIONS);
  },
};
