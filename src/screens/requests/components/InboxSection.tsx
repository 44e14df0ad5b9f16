import {INBOX_SECTION_LIMIT} from '@feltside/contract';
import type {ReactElement} from 'react';
import {Badge} from '../../../components/Badge';
import {Section} from '../../../components/Section';

interface InboxSectionProps<Item> {
  title: string;
  items: Item[];
  /** Returns an item's card, with its key. */
  children: (item: Item) => ReactElement;
}

/** Renders nothing without items. */
export function InboxSection<Item>({title, items, children}: InboxSectionProps<Item>) {
  if (items.length === 0) {
    return null;
  }
  const countLabel = `${items.length}${items.length === INBOX_SECTION_LIMIT ? '+' : ''}`;
  return (
    <Section title={title} action={<Badge label={countLabel} tone="violet" />}>
      {items.map(item => children(item))}
    </Section>
  );
}
