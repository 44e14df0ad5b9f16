import {useTranslation} from 'react-i18next';
import {answerConfirmation, useConfirmationStore} from '../store/confirmation';
import {Button} from './Button';
import {Dialog} from './Dialog';

/** Renders the dialog that `useConfirm` requests. */
export function ConfirmationHost() {
  const {t} = useTranslation();
  const pending = useConfirmationStore(state => state.pending);
  if (!pending) {
    return null;
  }
  const cancelConfirmation = () => answerConfirmation(false);
  return (
    <Dialog
      visible
      title={pending.title}
      message={pending.message}
      scheme={pending.scheme}
      onClose={cancelConfirmation}>
      <Button
        label={pending.confirmLabel}
        variant={pending.destructive ? 'danger' : 'filled'}
        onPress={() => answerConfirmation(true)}
      />
      <Button
        label={pending.cancelLabel ?? t('actions.cancel')}
        variant="text"
        onPress={cancelConfirmation}
      />
    </Dialog>
  );
}
