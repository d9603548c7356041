import Share from 'react-native-share';
import type { ShareSheet } from '../types';

export const nativeShareSheet: ShareSheet = {
  async shareFiles(paths, mimeType) {
    const urls = paths.map(path => `file://${path}`);
    // Several Android apps accept a single file but not a list of one.
    const attachments = urls.length === 1 ? { url: urls[0] } : { urls };
    // The result is ignored, because Android reports failure even after a real send.
    await Share.open({ ...attachments, type: mimeType, failOnCancel: false });
  },
};
