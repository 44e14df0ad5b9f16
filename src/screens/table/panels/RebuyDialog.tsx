import {getBuyInRange, REBUY_WINDOW_MS} from '@feltside/poker';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {CountdownRing} from '../../../components/CountdownRing';
import {Dialog} from '../../../components/Dialog';
import {Text} from '../../../components/Text';
import {useCountdown} from '../../../hooks/useCountdown';
import type {LiveTable} from '../../../store/tables';
import {formatCountdown} from '../../../utils/dates';
import {useLeaveTable} from '../hooks/useLeaveTable';
import {ChipPurchaseForm} from './ChipPurchaseForm';

interface RebuyDialogProps {
  table: LiveTable;
  deadline: number | null;
  isGuarded: boolean;
  onClose: () => void;
}

function RebuyCountdown({deadline, tableName}: {deadline: number; tableName: string}) {
  const {t} = useTranslation('table');
  const seconds = useCountdown(deadline);
  return (
    <View className="-mt-2 flex-row items-center gap-3 pb-1">
      <View className="items-center justify-center">
        <CountdownRing
          deadline={deadline}
          durationMs={REBUY_WINDOW_MS}
          size={64}
          strokeWidth={4}
          color="gold"
        />
        <Text role="timer" variant="subheading" allowFontScaling={false} className="absolute">
          {formatCountdown(seconds * 1000)}
        </Text>
      </View>
      <Text variant="label" weight="regular" color="soft" className="flex-1">
        {t('rebuy.message', {table: tableName})}
      </Text>
    </View>
  );
}

export function RebuyDialog({table, deadline, isGuarded, onClose}: RebuyDialogProps) {
  const {t} = useTranslation('table');
  const {leaveTable, isSending} = useLeaveTable(table);
  return (
    <Dialog visible title={t('rebuy.title')} onClose={() => !isGuarded && onClose()}>
      {deadline !== null && <RebuyCountdown deadline={deadline} tableName={table.info.name} />}
      <ChipPurchaseForm
        type="rebuy"
        table={table}
        range={getBuyInRange(table.view.settings)}
        disabled={isGuarded}
        onPurchased={onClose}
      />
      <Button
        variant="text"
        size="small"
        label={t('leave.confirm')}
        disabled={isGuarded}
        loading={isSending}
        onPress={leaveTable}
      />
    </Dialog>
  );
}
