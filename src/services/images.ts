import {imageRoutes} from '@feltside/contract';
import type {PickedPhoto} from '../platform/types';
import {uploadToRoute} from './apiClient';

export function uploadImage(photo: PickedPhoto) {
  const formData = new FormData();
  photo.appendTo(formData, 'file');
  return uploadToRoute(imageRoutes.upload, formData);
}
