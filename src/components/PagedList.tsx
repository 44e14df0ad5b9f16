import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useBottomClearance} from '../hooks/useScreenLayout';
import {translateError} from '../services/apiError';
import {SCREEN_MARGIN} from '../theme/layout';
import {Banner} from './Banner';
import {ListCell} from './ListCell';
import {QueryState, type QueryResult} from './QueryState';
import {Spinner} from './Spinner';

export interface ListQuery<Data = unknown> extends QueryResult<Data> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'extraData' | 'testID'
> {
  /** The result of `useInfiniteQuery`, or of `useQuery` for a list with one page. */
  query: ListQuery;
  items: readonly Item[] | undefined;
  renderItem: (item: Item) => ReactElement;
  keyExtractor: (item: Item) => string;
  empty: ReactNode;
  header?: ReactNode;
  skeleton?: ReactNode;
}

function Separator() {
  return <View className="h-3" />;
}

function NextPageStatus({query}: {query: ListQuery}) {
  const {t} = useTranslation();
  if (query.isFetchingNextPage) {
    return (
      <View className="py-5">
        <Spinner />
      </View>
    );
  }
  if (query.isFetchNextPageError && query.fetchNextPage) {
    return (
      <Banner
        tone="danger"
        message={translateError(query.error)}
        action={{label: t('actions.retry'), onPress: query.fetchNextPage}}
        className="mt-3"
      />
    );
  }
  return null;
}

/** A screen's main list, with its loading, empty and error states, paging and pull to refresh. */
export function PagedList<Item>({
  query,
  items,
  renderItem,
  empty,
  header,
  skeleton,
  ...listProps
}: PagedListProps<Item>) {
  const bottomClearance = useBottomClearance();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <FlashList
      {...listProps}
      data={items ?? []}
      renderItem={({item}) => renderItem(item)}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={<View className={header ? 'gap-4 py-4' : 'h-4'}>{header}</View>}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      onRefresh={refreshList}
      refreshing={isRefreshing && query.fetchStatus === 'fetching'}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={{paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomClearance}}
    />
  );
}
