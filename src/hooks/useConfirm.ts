import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {requestConfirmation, type ConfirmationOptions} from '../store/confirmation';
import {useTheme} from '../theme/ThemeScope';

/** Returns a function that opens a confirmation dialog and resolves to the user's answer. */
export function useConfirm(): (options: ConfirmationOptions) => Promise<boolean> {
  const {scheme} = useTheme();
  return useCallback(options => requestConfirmation(options, scheme), [scheme]);
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
}
