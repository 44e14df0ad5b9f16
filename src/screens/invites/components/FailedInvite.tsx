import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {EnterInviteButton} from '../../../components/EnterInviteButton';
import type {InviteFailure} from '../../../services/invites';
import {useInviteNavigation} from '../hooks/useInviteNavigation';
import {InviteLayout} from './InviteLayout';

export function FailedInvite({failure}: {failure: InviteFailure}) {
  const {t} = useTranslation('invites');
  const {openDiscover} = useInviteNavigation();
  const actions = (
    <>
      <Button label={t('actions.findClubs')} onPress={openDiscover} />
      <EnterInviteButton label={t('actions.enterCode')} />
    </>
  );
  return (
    <InviteLayout actions={actions}>
      <EmptyState
        icon={Link21}
        title={t(`failures.${failure}.title`)}
        message={t(`failures.${failure}.message`)}
      />
    </InviteLayout>
  );
}
