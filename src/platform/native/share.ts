import {Platform, Share} from 'react-native';
import type {ShareService} from '../types';

export const shareService: ShareService = {
  canShare: true,

  async shareLink({message, url}) {
    // Android ignores the `url` field.
    await Share.share(Platform.OS === 'ios' ? {message, url} : {message: `${message}\n${url}`});
  },
};
