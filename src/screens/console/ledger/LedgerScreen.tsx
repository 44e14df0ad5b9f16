import type {ChipTotals, ClubLedgerEntry} from '@feltside/contract';
import ReceiptText from 'iconsax-react-nativejs/dist/esm/ReceiptText';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {PlayerRow} from '../../../components/PlayerRow';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useManagedClub} from '../../../hooks/useManagedClub';
import {useChipTotals, useClubLedger} from '../../../hooks/useMembers';
import type {ScreenProps} from '../../../types/navigation';
import {formatChips, formatSignedChips} from '../../../utils/chips';
import {formatDateTime} from '../../../utils/dates';

const CHIP_LOCATIONS = ['inWallets', 'onTables', 'inPrizePools'] as const;

function TotalsCard({totals}: {totals: ChipTotals}) {
  const {t} = useTranslation('console');
  return (
    <Card padding="rows" testID="chip-totals">
      <View className="border-b border-line py-3">
        <Text variant="label" color="soft">
          {t('ledger.issued')}
        </Text>
        <Text variant="display">{formatChips(totals.issued)}</Text>
      </View>
      {CHIP_LOCATIONS.map(location => (
        <DetailRow
          key={location}
          label={t(`ledger.${location}`)}
          value={formatChips(totals[location])}
        />
      ))}
    </Card>
  );
}

function EntryCard({entry}: {entry: ClubLedgerEntry}) {
  const {t} = useTranslation(['console', 'wallets']);
  const {kind, amount, actorName} = entry;
  const description = [t(`wallets:kinds.${kind}`), entry.subjectName ?? entry.note];
  const time = formatDateTime(entry.createdAt);
  const isAdjustment = kind === 'credit' || kind === 'debit';
  return (
    <Card padding="rows">
      <PlayerRow
        player={entry.player}
        subtitle={description.filter(Boolean).join(' · ')}
        trailing={
          <Text weight="semibold" color={amount > 0 ? 'success' : 'ink'}>
            {formatSignedChips(amount)}
          </Text>
        }
      />
      <View className="flex-row flex-wrap justify-between gap-x-3 pb-2.5">
        <Text variant="caption" color="soft" className="shrink">
          {isAdjustment && actorName ? t('ledger.madeBy', {time, name: actorName}) : time}
        </Text>
        <Text variant="caption" color="soft">
          {t('wallets:balanceAfter', {amount: formatChips(entry.balanceAfter)})}
        </Text>
      </View>
    </Card>
  );
}

export function LedgerScreen({route, navigation}: ScreenProps<'Ledger'>) {
  const {t} = useTranslation('console');
  const {clubId} = route.params;
  const club = useManagedClub(clubId).data;
  const totalsQuery = useChipTotals(clubId);
  const entriesQuery = useClubLedger(clubId);
  const refetch = () => Promise.all([totalsQuery.refetch(), entriesQuery.refetch()]);
  return (
    <Screen title={t('ledger.title')} subtitle={club?.name} scroll={false}>
      <PagedList
        query={{...entriesQuery, refetch}}
        items={entriesQuery.data}
        header={totalsQuery.data && <TotalsCard totals={totalsQuery.data} />}
        keyExtractor={entry => String(entry.id)}
        renderItem={entry => <EntryCard entry={entry} />}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={t('ledger.emptyTitle')}
            message={t('ledger.emptyMessage')}
            action={{
              label: t('members.title'),
              onPress: () => navigation.navigate('Members', {clubId}),
            }}
          />
        }
      />
    </Screen>
  );
}
