import {create} from 'zustand';
import type {ColorScheme} from '../theme/palettes';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Confirmation extends ConfirmationOptions {
  scheme: ColorScheme;
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{pending: Confirmation | null}>(() => ({pending: null}));

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({pending: null});
}

/** One confirmation is open at a time: a new one cancels the pending one. */
export function requestConfirmation(
  options: ConfirmationOptions,
  scheme: ColorScheme,
): Promise<boolean> {
  answerConfirmation(false);
  return new Promise(resolve =>
    useConfirmationStore.setState({pending: {...options, scheme, resolve}}),
  );
}
