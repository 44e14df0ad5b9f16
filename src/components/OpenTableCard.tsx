import type {TableSummary} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from './Button';
import {Card} from './Card';
import {Text} from './Text';
import {openTable} from '../store/tableInView';
import {formatStakes} from '../utils/stakes';
import {SeatMap} from './SeatMap';

interface OpenTableCardProps {
  table: TableSummary;
  isSeated: boolean;
  /** Absent for a user who may only watch. */
  onSit?: () => void;
}

function TableActions({table, isSeated, onSit}: OpenTableCardProps) {
  const {t} = useTranslation('play');
  const isFull = table.seatsTaken >= table.maxSeats;
  return (
    <View className="flex-row gap-2">
      <Button
        variant={isSeated ? 'tonal' : 'outline'}
        size="small"
        label={t(isSeated ? 'tables.return' : 'tables.watch')}
        aria-label={t(isSeated ? 'tables.returnLabel' : 'tables.watchLabel', {table: table.name})}
        onPress={() => openTable(table.id)}
        className="flex-1"
      />
      {!isSeated && onSit && (
        <Button
          variant={isFull ? 'tonal' : 'filled'}
          size="small"
          label={t(isFull ? 'tables.full' : 'tables.sit')}
          aria-label={t(isFull ? 'tables.fullLabel' : 'buyIn.title', {table: table.name})}
          disabled={isFull}
          requiresConnection
          onPress={onSit}
          className="flex-1"
        />
      )}
    </View>
  );
}

export function OpenTableCard(props: OpenTableCardProps) {
  const {t} = useTranslation('play');
  const {name, seatsTaken, maxSeats} = props.table;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <SeatMap seatsTaken={seatsTaken} maxSeats={maxSeats} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" color="soft">
            {formatStakes(props.table)}
          </Text>
          <Text variant="detail" color="soft">
            {t('tables.seatsTaken', {seatsTaken, maxSeats})}
          </Text>
        </View>
      </View>
      <TableActions {...props} />
    </Card>
  );
}
