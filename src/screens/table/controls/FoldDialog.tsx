import type {PlayerAction} from '@feltside/poker';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {translateTable as t} from '../../../utils/translateTable';

interface FoldDialogProps {
  isGuarded: boolean;
  onChoose: (action: PlayerAction) => void;
  onClose: () => void;
}

/** The bet bar owns it, so it closes when the turn ends or another table comes into view. */
export function FoldDialog({isGuarded, onChoose, onClose}: FoldDialogProps) {
  return (
    <Dialog
      visible
      title={t('foldDialog.title')}
      message={t('foldDialog.message')}
      onClose={() => !isGuarded && onClose()}>
      <Button
        label={t('foldDialog.check')}
        disabled={isGuarded}
        onPress={() => onChoose({type: 'check'})}
      />
      <Button
        variant="danger"
        label={t('foldDialog.fold')}
        disabled={isGuarded}
        onPress={() => onChoose({type: 'fold'})}
      />
    </Dialog>
  );
}
