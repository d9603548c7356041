import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker } from '../types';

export const nativeImagePicker: ImagePicker = {
  async pickImage(bounds) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      ...bounds,
      quality: 0.8,
      includeBase64: true,
    });
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    if (response.errorCode === 'permission') {
      return { status: 'denied' };
    }
    const asset = response.assets?.[0];
    if (!asset?.base64 || !asset.type) {
      return { status: 'unreadable' };
    }
    // iOS labels a JPEG `image/jpg`.
    return {
      status: 'picked',
      base64: asset.base64,
      mimeType: asset.type.replace('/jpg', '/jpeg'),
    };
  },
};
