import type {TableIntent} from '@feltside/contract';
import {useState} from 'react';
import {showErrorToast} from '../../../components/Toast';
import {sendIntent} from '../../../services/tableSocket';

/** `send` resolves to whether the server accepted every intent. A refusal is shown as a toast. */
export function useIntent() {
  const [isSending, setIsSending] = useState(false);

  async function send(...intents: TableIntent[]): Promise<boolean> {
    setIsSending(true);
    try {
      await Promise.all(intents.map(sendIntent));
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    } finally {
      setIsSending(false);
    }
  }

  return {send, isSending};
}
