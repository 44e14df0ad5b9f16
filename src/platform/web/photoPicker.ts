import type {PhotoPicker, PhotoPickerResult} from '../types';

function createResult(file: File | undefined): PhotoPickerResult {
  if (!file) {
    return {status: 'cancelled'};
  }
  return {
    status: 'picked',
    photo: {
      uri: URL.createObjectURL(file),
      appendTo: (formData, fieldName) => formData.append(fieldName, file),
    },
  };
}

export const photoPicker: PhotoPicker = {
  pickPhoto: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      // Safari converts a HEIC photo to JPEG when HEIC is not listed.
      input.accept = 'image/jpeg,image/png,image/webp';
      input.addEventListener('change', () => resolve(createResult(input.files?.[0])));
      input.addEventListener('cancel', () => resolve({status: 'cancelled'}));
      input.click();
    }),
};
