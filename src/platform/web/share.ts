import type {ShareService} from '../types';

export const shareService: ShareService = {
  canShare: 'share' in navigator,
  async shareLink({message, url}) {
    try {
      await navigator.share({text: message, url});
    } catch (error) {
      const isDismissed = error instanceof DOMException && error.name === 'AbortError';
      if (!isDismissed) {
        throw error;
      }
    }
  },
};
