import type {Decision} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useConfirm} from '../hooks/useConfirm';
import {Button} from './Button';

interface DecisionButtonsProps {
  /** The question that confirms a rejection. */
  rejectionPrompt: {title: string; message: string};
  /** The decision that is being saved. */
  pendingDecision: Decision | null;
  onApprove: () => void;
  onReject: () => void;
}

export function DecisionButtons({
  rejectionPrompt,
  pendingDecision,
  onApprove,
  onReject,
}: DecisionButtonsProps) {
  const {t} = useTranslation('requests');
  const confirm = useConfirm();
  const buttonProps = {
    size: 'small',
    requiresConnection: true,
    disabled: pendingDecision !== null,
    className: 'flex-1',
  } as const;

  async function confirmRejection() {
    if (await confirm({...rejectionPrompt, confirmLabel: t('reject'), destructive: true})) {
      onReject();
    }
  }

  return (
    <View className="flex-row gap-2">
      <Button
        {...buttonProps}
        label={t('reject')}
        variant="tonal"
        loading={pendingDecision === 'rejected'}
        onPress={confirmRejection}
      />
      <Button
        {...buttonProps}
        label={t('approve')}
        loading={pendingDecision === 'approved'}
        onPress={onApprove}
      />
    </View>
  );
}
