import DirectInbox from 'iconsax-react-nativejs/dist/esm/DirectInbox';
import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import {useTranslation} from 'react-i18next';
import {ClubPaymentCard} from '../../components/ClubPaymentCard';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {countRequests, useInbox} from '../../hooks/useRequests';
import type {ScreenProps} from '../../types/navigation';
import {ChipRequestCard} from './components/ChipRequestCard';
import {InboxSection} from './components/InboxSection';
import {JoinRequestCard} from './components/JoinRequestCard';

export function RequestsScreen({route, navigation}: ScreenProps<'Requests'>) {
  const {clubId} = route.params;
  const {t} = useTranslation(['requests', 'invites', 'console']);
  const query = useInbox(clubId);
  const inviteLinksAction = {
    label: t('invites:links.title'),
    onPress: () => navigation.navigate('InviteLinks', {clubId}),
  };

  return (
    <Screen
      title={t('title')}
      subtitle={query.data?.club.name}
      actions={<IconButton icon={Link21} {...inviteLinksAction} />}>
      <QueryState query={query}>
        {inbox => (
          <>
            <InboxSection
              title={t('console:payments.toConfirm')}
              items={inbox.sections.paymentsToConfirm}>
              {payment => <ClubPaymentCard key={payment.id} payment={payment} />}
            </InboxSection>
            <InboxSection title={t('join.title')} items={inbox.sections.joinRequests}>
              {request => (
                <JoinRequestCard key={request.user.id} clubId={clubId} request={request} />
              )}
            </InboxSection>
            <InboxSection title={t('chips.title')} items={inbox.sections.chipRequests}>
              {request => <ChipRequestCard key={request.id} clubId={clubId} request={request} />}
            </InboxSection>
            <InboxSection
              title={t('console:payments.refundsDue')}
              items={inbox.sections.refundsDue}>
              {payment => <ClubPaymentCard key={payment.id} payment={payment} />}
            </InboxSection>
            {countRequests(inbox) === 0 && (
              <EmptyState
                icon={DirectInbox}
                title={t('empty.title')}
                message={t('empty.message')}
                action={{...inviteLinksAction, label: t('empty.action')}}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
