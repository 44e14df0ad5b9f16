import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Section} from '../../../components/Section';
import {useOpenTables} from '../../../hooks/useOpenTables';
import {formatStakes} from '../../../utils/stakes';
import {useInviteNavigation} from '../hooks/useInviteNavigation';

/** The club's tables where the user could sit now. Renders nothing if there are none. */
export function OtherTables({clubId}: {clubId: string}) {
  const {t} = useTranslation('invites');
  const {openTable} = useInviteNavigation();
  const tables = useOpenTables().data?.filter(
    table => table.club.id === clubId && table.seatsTaken < table.maxSeats,
  );
  if (!tables?.length) {
    return null;
  }
  return (
    <Section title={t('unavailable.otherTables')}>
      <Card padding="rows">
        {tables.map(table => (
          <ListRow
            key={table.id}
            title={table.name}
            subtitle={formatStakes(table)}
            value={`${table.seatsTaken} / ${table.maxSeats}`}
            onPress={() => openTable(table.id)}
          />
        ))}
      </Card>
    </Section>
  );
}
