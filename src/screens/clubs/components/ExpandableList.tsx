import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ErrorBanner} from '../../../components/ErrorBanner';
import type {ListQuery} from '../../../components/PagedList';
import {QueryState} from '../../../components/QueryState';
import {SkeletonList} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';

const PREVIEW_COUNT = 3;

interface ExpandableListProps<Item> {
  query: ListQuery<Item[]>;
  renderItem: (item: Item) => ReactElement;
  emptyMessage: string;
}

/** A section's first few items, with a button that shows the rest one page at a time. */
export function ExpandableList<Item>({query, renderItem, emptyMessage}: ExpandableListProps<Item>) {
  const {t} = useTranslation('clubs');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <QueryState
      query={query}
      skeleton={<SkeletonList rowCount={2} />}
      empty={
        <Card>
          <Text color="soft">{emptyMessage}</Text>
        </Card>
      }>
      {items => (
        <>
          {(isExpanded ? items : items.slice(0, PREVIEW_COUNT)).map(renderItem)}
          {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
          {(isExpanded ? query.hasNextPage : items.length > PREVIEW_COUNT) && (
            <Button
              label={t('showMore')}
              variant="tonal"
              loading={query.isFetchingNextPage}
              onPress={() => (isExpanded ? query.fetchNextPage?.() : setIsExpanded(true))}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
