import {clampRaise, listRaisePresets, type RaiseRange} from '@feltside/poker';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {updateLiveTable, type LiveTable} from '../../../store/tables';
import {formatChips} from '../../../utils/chips';
import {translateTable as t} from '../../../utils/translateTable';
import {useControlsLayout} from '../hooks/useControlsLayout';
import {AmountField} from './AmountField';
import {ControlButton} from './ControlButton';
import {OptionRow} from './ControlRow';
import type {RaiseAmount} from './raiseAmount';

/** A preset that is not on offer keeps its position, disabled. */
const PRESET_NAMES = ['third', 'half', 'two_thirds', 'pot', 'all_in'] as const;

interface RaiseSizingProps {
  table: LiveTable;
  range: RaiseRange | null;
  amount: RaiseAmount;
}

/** Floats above the field, so that it moves no button. */
function AmountError({message}: {message: string}) {
  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-full items-end pb-1">
      <View className="rounded-xl bg-danger px-3 py-1">
        <Text role="alert" aria-live="polite" variant="caption" weight="semibold" color="on-accent">
          {message}
        </Text>
      </View>
    </View>
  );
}

export const RaiseSizing = memo(function RaiseSizingView({table, range, amount}: RaiseSizingProps) {
  const {isTall, rowGap} = useControlsLayout();
  const presets = listRaisePresets(table.view);
  const setText = (typedAmount: string) => updateLiveTable(table.info.id, {typedAmount});
  const isEditable = range !== null;

  function addBigBlinds(count: number) {
    if (range) {
      const to = (amount.to ?? 0) + count * table.view.settings.bigBlind;
      setText(formatChips(clampRaise(range, to)));
    }
  }

  // The field has one parent in both layouts, so it keeps its focus when a browser's keyboard
  // makes the window short.
  return (
    <View style={isTall ? {gap: rowGap} : styles.singleRow}>
      {!!amount.error && <AmountError message={amount.error} />}
      <OptionRow style={!isTall && styles.narrowField}>
        {isTall && (
          <IconButton
            variant="card"
            icon={Minus}
            label={t('bet.decrease')}
            disabled={!isEditable}
            onPress={() => addBigBlinds(-1)}
          />
        )}
        <AmountField amount={amount} isEditable={isEditable} onChangeText={setText} />
        {isTall && (
          <IconButton
            variant="card"
            icon={Add}
            label={t('bet.increase')}
            disabled={!isEditable}
            onPress={() => addBigBlinds(1)}
          />
        )}
      </OptionRow>
      <OptionRow style={!isTall && styles.presetsBesideField}>
        {PRESET_NAMES.map(name => {
          const preset = presets.find(candidate => candidate.name === name);
          return (
            <ControlButton
              key={name}
              role="radio"
              shape="option"
              label={t(`bet.presets.${name}`)}
              aria-label={t(`bet.presetLabels.${name}`)}
              isChecked={!!preset && table.typedAmount !== null && preset.to === amount.to}
              disabled={!preset}
              onPress={() => preset && setText(formatChips(preset.to))}
            />
          );
        })}
      </OptionRow>
    </View>
  );
});

const styles = StyleSheet.create({
  singleRow: {flexDirection: 'row-reverse', gap: 5},
  narrowField: {width: 90},
  presetsBesideField: {flex: 1},
});
