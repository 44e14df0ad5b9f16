import {formatInviteCode, type InviteLink} from '@feltside/contract';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {InviteSheet} from '../../components/InviteSheet';
import {PagedList} from '../../components/PagedList';
import {RevokeInviteButton} from '../../components/RevokeInviteButton';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useClubInviteLinks} from '../../hooks/useInvites';
import {useManagedClub} from '../../hooks/useManagedClub';
import type {ScreenProps} from '../../types/navigation';
import {formatDateTime} from '../../utils/dates';

function InviteLinkCard({link}: {link: InviteLink}) {
  const {t} = useTranslation('invites');
  return (
    <Card className="gap-1">
      <View className="flex-row items-start gap-3">
        <Text weight="semibold" className="flex-1">
          {link.targetName}
        </Text>
        <Badge label={t(`details.${link.targetType}`)} tone="violet" />
      </View>
      <Text variant="detail" color="soft">
        {link.inviterName ?? t('headline.unnamedInviter')} · {formatDateTime(link.createdAt)}
      </Text>
      <View className="flex-row items-center gap-3 pt-1">
        <Text selectable variant="label" className="flex-1">
          {formatInviteCode(link.code)}
        </Text>
        <RevokeInviteButton key={link.code} code={link.code} variant="danger" />
      </View>
    </Card>
  );
}

/** Every active link into a club, for its managers. */
export function InviteLinksScreen({route}: ScreenProps<'InviteLinks'>) {
  const {clubId} = route.params;
  const club = useManagedClub(clubId).data;
  const {t} = useTranslation('invites');
  const query = useClubInviteLinks(clubId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const inviteAction = {label: t('share.title'), onPress: () => setIsSheetVisible(true)};

  function closeSheet() {
    setIsSheetVisible(false);
    void query.refetch();
  }

  return (
    <Screen
      title={t('links.title')}
      subtitle={club?.name}
      actions={club && <IconButton icon={Add} variant="filled" {...inviteAction} />}
      scroll={false}>
      <PagedList
        query={query}
        items={query.data}
        keyExtractor={link => link.code}
        renderItem={link => <InviteLinkCard link={link} />}
        empty={
          <EmptyState
            icon={Link21}
            title={t('links.emptyTitle')}
            message={t('links.emptyMessage')}
            action={inviteAction}
          />
        }
      />
      <InviteSheet
        target={{type: 'club', id: clubId}}
        visible={isSheetVisible}
        onClose={closeSheet}
      />
    </Screen>
  );
}
