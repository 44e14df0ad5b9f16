import type {TableSummary} from '@feltside/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BuyInSheet} from '../../../components/BuyInSheet';
import {OpenTableCard} from '../../../components/OpenTableCard';
import {Section} from '../../../components/Section';
import {useSeatedTableIds} from '../../../hooks/useLiveTables';
import {useOpenTables} from '../../../hooks/useOpenTables';
import {openTable} from '../../../store/tableInView';
import {ExpandableList} from './ExpandableList';

function ClubTable({table, isMember}: {table: TableSummary; isMember: boolean}) {
  const [isBuyingIn, setIsBuyingIn] = useState(false);
  return (
    <>
      <OpenTableCard
        table={table}
        isSeated={useSeatedTableIds().includes(table.id)}
        onSit={isMember ? () => setIsBuyingIn(true) : undefined}
      />
      <BuyInSheet
        table={table}
        visible={isBuyingIn}
        onClose={() => setIsBuyingIn(false)}
        onSeated={() => openTable(table.id)}
      />
    </>
  );
}

export function ClubTables({clubId, isMember}: {clubId: string; isMember: boolean}) {
  const {t} = useTranslation('clubs');
  return (
    <Section title={t('tables')}>
      <ExpandableList
        query={useOpenTables(clubId)}
        renderItem={table => <ClubTable key={table.id} table={table} isMember={isMember} />}
        emptyMessage={t('noTables')}
      />
    </Section>
  );
}
