import type {LedgerEntry, LedgerKind} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import EmptyWallet from 'iconsax-react-nativejs/dist/esm/EmptyWallet';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import RotateLeft from 'iconsax-react-nativejs/dist/esm/RotateLeft';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {PlayingCardsGlyph} from '../../../components/glyphs';
import {Icon, type Glyph} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {formatChips, formatSignedChips} from '../../../utils/chips';
import {formatDateTime} from '../../../utils/dates';

const ICON_BY_KIND: Record<LedgerKind, Glyph> = {
  credit: Add,
  debit: Minus,
  buyin: PlayingCardsGlyph,
  cashout: EmptyWallet,
  rebuy: Repeat,
  prize: Cup,
  refund: RotateLeft,
};

/** An entry opens the hands of its table session, or its tournament. */
function useEntryLink({sessionId, eventId}: LedgerEntry) {
  const {t} = useTranslation(['wallets', 'table']);
  const navigation = useNavigation();
  if (sessionId) {
    return {label: t('viewHands'), onPress: () => navigation.navigate('SessionHands', {sessionId})};
  }
  if (eventId) {
    return {
      label: t('table:watching.viewTournament'),
      onPress: () => navigation.navigate('Event', {eventId}),
    };
  }
  return null;
}

export function WalletEntryCard({entry}: {entry: LedgerEntry}) {
  const {t} = useTranslation('wallets');
  const link = useEntryLink(entry);
  const {kind, amount} = entry;
  const description = entry.subjectName ?? entry.note;
  const isIncoming = amount > 0;
  const color = isIncoming ? 'success' : 'ink';
  return (
    <Card testID="wallet-entry" onPress={link?.onPress} className="flex-row gap-3">
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${isIncoming ? 'bg-success/15' : 'bg-tonal'}`}>
        <Icon icon={ICON_BY_KIND[kind]} color={color} size={20} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row justify-between gap-3">
          <Text weight="semibold" className="shrink">
            {t(`kinds.${kind}`)}
          </Text>
          <Text weight="semibold" color={color}>
            {formatSignedChips(amount)}
          </Text>
        </View>
        {!!description && <Text variant="detail">{description}</Text>}
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" color="soft">
            {formatDateTime(entry.createdAt)}
          </Text>
          <Text variant="caption" color="soft">
            {t('balanceAfter', {amount: formatChips(entry.balanceAfter)})}
          </Text>
        </View>
        {link && (
          <View className="flex-row items-center gap-1 pt-1">
            <Text variant="detail" weight="semibold" color="link">
              {link.label}
            </Text>
            <Icon icon={ArrowRight2} color="link" size={14} />
          </View>
        )}
      </View>
    </Card>
  );
}
