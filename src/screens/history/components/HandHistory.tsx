import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {PlayingCardsGlyph} from '../../../components/glyphs';
import {QueryState} from '../../../components/QueryState';
import {SkeletonList} from '../../../components/Skeleton';
import {showErrorToast} from '../../../components/Toast';
import {useSessionHands} from '../../../hooks/useSessionHands';
import {HandPager, type HandPagerProps} from './HandPager';
import {SessionSummary} from './SessionSummary';

interface HandHistoryProps extends Pick<HandPagerProps, 'ScrollContainer'> {
  sessionId: string;
}

export function HandHistory({sessionId, ScrollContainer}: HandHistoryProps) {
  const {t} = useTranslation('history');
  const query = useSessionHands(sessionId);

  async function loadOlderHands() {
    const {data, error} = await query.fetchNextPage();
    if (error) {
      showErrorToast(error);
    }
    return data?.hands ?? [];
  }

  return (
    <QueryState
      query={query}
      skeleton={
        <View className="px-5">
          <SkeletonList />
        </View>
      }>
      {({session, hands}) =>
        session && hands.length > 0 ? (
          <>
            <SessionSummary session={session} />
            <HandPager
              hands={hands}
              handCount={session.handCount}
              isLoading={query.isFetchingNextPage}
              loadOlderHands={loadOlderHands}
              ScrollContainer={ScrollContainer}
            />
          </>
        ) : (
          <EmptyState
            icon={PlayingCardsGlyph}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )
      }
    </QueryState>
  );
}
