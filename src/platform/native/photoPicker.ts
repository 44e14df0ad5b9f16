import {launchImageLibrary, type ImageLibraryOptions} from 'react-native-image-picker';
import type {PhotoPicker} from '../types';

// The server cannot decode HEIC. Both systems convert it to JPEG in `compatible` mode, and iOS
// re-encodes any other format except PNG and GIF as JPEG when `quality` is below 1.
const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  quality: 0.9,
  maxWidth: 1024,
  maxHeight: 1024,
};

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const {assets, didCancel, errorCode, errorMessage} = await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (errorCode === 'permission') {
      return {status: 'denied'};
    }
    const asset = assets?.[0];
    if (!asset?.uri) {
      throw new Error(`launchImageLibrary returned no image: ${errorMessage ?? errorCode}`);
    }
    // React Native's FormData takes a file descriptor where the DOM's takes a Blob.
    const file = {uri: asset.uri, name: asset.fileName, type: asset.type} as unknown as Blob;
    return {
      status: 'picked',
      photo: {uri: asset.uri, appendTo: (formData, fieldName) => formData.append(fieldName, file)},
    };
  },
};
