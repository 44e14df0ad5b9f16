import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {PlayingCardsGlyph} from '../../components/glyphs';
import {Skeleton} from '../../components/Skeleton';
import {useWallets} from '../../hooks/useWallets';
import {fetchTable} from '../../services/tables';
import {useConnectionStore} from '../../store/connection';
import {useTablesStore} from '../../store/tables';
import {requestSnapshot} from '../../store/tableSync';
import {useOpenPlayTab} from './hooks/useOpenPlayTab';
import {ReconnectingOverlay} from './ReconnectingOverlay';

function MembersOnlyNotice({tableId}: {tableId: string}) {
  const {t} = useTranslation('table');
  const navigation = useNavigation();
  const openPlayTab = useOpenPlayTab();
  // A private club does not tell a non-member whose table this is.
  const {data: summary, isLoading} = useQuery({
    queryKey: ['tables', 'summary', tableId],
    queryFn: () => fetchTable(tableId),
  });
  // A new membership brings a new wallet, and may open this table.
  const walletCount = useWallets().data?.length;
  useEffect(() => requestSnapshot(tableId), [tableId, walletCount]);

  if (isLoading) {
    return null;
  }
  return (
    <EmptyState
      icon={Lock1}
      title={t('unavailable.membersOnly')}
      message={
        summary
          ? t('unavailable.joinClub', {club: summary.club.name})
          : t('unavailable.askForInvite')
      }
      action={
        summary
          ? {
              label: t('unavailable.viewClub'),
              onPress: () => navigation.navigate('Club', {clubId: summary.club.id}),
            }
          : {label: t('watching.otherTables'), onPress: openPlayTab}
      }
    />
  );
}

/** Shown while a table loads, and when it cannot be watched. */
export function TablePlaceholder({tableId}: {tableId: string}) {
  const {t} = useTranslation('table');
  const openPlayTab = useOpenPlayTab();
  const error = useTablesStore(state => state.watchErrors[tableId]);
  const isDisconnected = useConnectionStore(state => !state.isOnline || state.isServerUnreachable);

  if (error?.code === 'membership_required') {
    return <MembersOnlyNotice tableId={tableId} />;
  }
  if (error) {
    return (
      <EmptyState
        icon={PlayingCardsGlyph}
        title={t('unavailable.notFound')}
        message={t('unavailable.notFoundMessage')}
        action={{label: t('watching.otherTables'), onPress: openPlayTab}}
      />
    );
  }
  return (
    <View className="flex-1 items-center justify-center pb-20">
      <Skeleton className="h-[400px] w-[300px] rounded-full" />
      {isDisconnected && <ReconnectingOverlay isSeated={false} />}
    </View>
  );
}
