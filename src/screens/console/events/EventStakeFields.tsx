import {parseMoney} from '@feltside/contract';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FormTextField} from '../../../components/FormFields';
import {Text} from '../../../components/Text';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import type {EventFormState} from './eventFormValues';

interface EventStakeFieldsProps {
  form: EventFormState;
  currency: string;
  isBuyInLocked: boolean;
}

export function EventStakeFields({
  form: {control},
  currency,
  isBuyInLocked,
}: EventStakeFieldsProps) {
  const {t} = useTranslation(['console', 'events']);
  const formatMoney = useFormatMoney();
  const [mode, type, buyInText] = useWatch({control, name: ['mode', 'type', 'buyIn']});
  const isLive = mode === 'live';

  function getBuyInHint(): string {
    if (isBuyInLocked) {
      return t('editor.buyInLocked');
    }
    const buyIn = parseMoney(buyInText, currency);
    return isLive && 'minorUnits' in buyIn && buyIn.minorUnits > 0
      ? t('editor.playersPay', {amount: formatMoney(buyIn.minorUnits, currency)})
      : t('editor.buyInHint');
  }

  return (
    <>
      <FormTextField
        control={control}
        name="buyIn"
        label={t('events:buyIn')}
        hint={getBuyInHint()}
        inputMode={isLive ? 'decimal' : 'numeric'}
        trailing={<Text color="soft">{isLive ? currency : t('editor.chips')}</Text>}
      />
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="seatsTotal"
          label={t('events:seats')}
          inputMode="numeric"
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="startingStack"
          label={t('events:startingStack')}
          inputMode="numeric"
          className="flex-1"
        />
      </View>
      {type !== 'cash' && (
        <FormTextField
          control={control}
          name="blindMinutes"
          label={t('editor.levelMinutes')}
          inputMode="numeric"
        />
      )}
    </>
  );
}
