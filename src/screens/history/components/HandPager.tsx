import type {PlayedHand} from '@feltside/contract';
import type {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {formatDateTime} from '../../../utils/dates';
import {HandPage} from './HandPage';
import {PageSwipe} from './PageSwipe';

export interface HandPagerProps {
  /** The loaded hands, newest first. */
  hands: PlayedHand[];
  /** The session's total, loaded or not. */
  handCount: number;
  isLoading: boolean;
  /** Resolves to all loaded hands, with the next page included. */
  loadOlderHands: () => Promise<PlayedHand[]>;
  /** A sheet needs its own kind of scroll view. */
  ScrollContainer: typeof ScrollView | typeof BottomSheetScrollView;
}

export function HandPager({
  hands,
  handCount,
  isLoading,
  loadOlderHands,
  ScrollContainer,
}: HandPagerProps) {
  const {t} = useTranslation('history');
  const insets = useSafeAreaInsets();
  // Kept by id, so that a hand that ends meanwhile does not change the page.
  const [handId, setHandId] = useState(hands[0]?.id);
  const index = Math.max(
    0,
    hands.findIndex(({id}) => id === handId),
  );
  const hand = hands[index];

  const canShowHand = (nextIndex: number) => !isLoading && nextIndex >= 0 && nextIndex < handCount;

  async function showHand(nextIndex: number) {
    if (!canShowHand(nextIndex)) {
      return;
    }
    const loadedHands = nextIndex < hands.length ? hands : await loadOlderHands();
    setHandId(loadedHands[nextIndex]?.id ?? handId);
  }

  return (
    hand && (
      <>
        <View className="flex-1">
          <ScrollContainer key={hand.id} tabIndex={0} contentContainerStyle={{flexGrow: 1}}>
            <PageSwipe
              onSwipeLeft={() => showHand(index - 1)}
              onSwipeRight={() => showHand(index + 1)}>
              <HandPage hand={hand} />
            </PageSwipe>
          </ScrollContainer>
        </View>
        <View
          className="flex-row items-center border-t border-line px-5 pt-2.5"
          style={{paddingBottom: insets.bottom + 10}}>
          <IconButton
            icon={ArrowLeft2}
            label={t('previous')}
            disabled={!canShowHand(index + 1)}
            onPress={() => showHand(index + 1)}
          />
          <View aria-live="polite" className="flex-1 items-center">
            <Text variant="label" weight="semibold">
              {t('position', {position: handCount - index, total: handCount})}
            </Text>
            <Text variant="caption" color="soft">
              {formatDateTime(hand.endedAt)}
            </Text>
          </View>
          <IconButton
            icon={ArrowRight2}
            label={t('next')}
            disabled={!canShowHand(index - 1)}
            onPress={() => showHand(index - 1)}
          />
        </View>
      </>
    )
  );
}
