import {useTranslation} from 'react-i18next';
import {useConfirm} from '../hooks/useConfirm';
import {useRevokeInviteLink} from '../hooks/useInvites';
import {Button} from './Button';
import {showErrorToast, showToast} from './Toast';

export function RevokeInviteButton({code, variant}: {code: string; variant: 'text' | 'danger'}) {
  const {t} = useTranslation('invites');
  const confirm = useConfirm();
  const revocation = useRevokeInviteLink();

  async function revokeLink() {
    const isConfirmed = await confirm({
      title: t('revoke.title'),
      message: t('revoke.message'),
      confirmLabel: t('revoke.confirm'),
      destructive: true,
    });
    if (isConfirmed) {
      await revocation.mutateAsync(code);
      showToast({message: t('revoke.done'), tone: 'success'});
    }
  }

  return (
    <Button
      label={t('revoke.action')}
      variant={variant}
      size="small"
      requiresConnection
      loading={revocation.isPending}
      onPress={() => revokeLink().catch(showErrorToast)}
    />
  );
}
