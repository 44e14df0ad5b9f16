import {clampRaise, listRaisePresets, type LegalActions} from '@feltside/poker';
import {StyleSheet, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {TapShield} from '../../../components/TapShield';
import {Text} from '../../../components/Text';
import {updateLiveTable, type LiveTable} from '../../../store/tables';
import {formatChips} from '../../../utils/chips';
import {useControlsLayout} from '../hooks/useControlsLayout';
import {usePressGuard} from '../hooks/usePressGuard';
import {AmountField} from './AmountField';
import {OptionRow} from './ControlRow';
import {resolveRaiseAmount} from './raiseAmount';
import {PRESET_NAMES, PresetButton, StepButton, type PresetName} from './SizingButtons';

interface RaiseSizingProps {
  table: LiveTable;
  /** Null between the user's turns. */
  legalActions: LegalActions | null;
  /** A change restarts the tap guard and takes the focus from the field. */
  guardKey: string;
}

/** Floats above the rows, so that it moves no button. */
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

/** Between turns it is only hidden, so neither a turn nor a switch renders its buttons again. */
export function RaiseSizing({table, legalActions, guardKey}: RaiseSizingProps) {
  const {isTall, rowGap} = useControlsLayout();
  const {isGuarded, onPressIn, acceptPress} = usePressGuard(guardKey);
  const isLocked = isGuarded || table.pendingIntent?.type === 'act';
  const range = legalActions?.raise ?? null;
  const isDisabled = legalActions !== null && range === null;
  const amount = resolveRaiseAmount(range, table.typedAmount);
  const presets = listRaisePresets(table.view);
  const findPreset = (name: PresetName) => presets.find(preset => preset.name === name);
  const setText = (typedAmount: string) => updateLiveTable(table.info.id, {typedAmount});

  const selectPreset = useLatestCallback((name: PresetName) => {
    const preset = findPreset(name);
    if (acceptPress() && preset) {
      setText(formatChips(preset.to));
    }
  });
  const addBigBlinds = useLatestCallback((count: number) => {
    if (acceptPress() && range) {
      const to = (amount.to ?? 0) + count * table.view.settings.bigBlind;
      setText(formatChips(clampRaise(range, to)));
    }
  });
  const stepProps = {disabled: isDisabled, onPressIn, onStep: addBigBlinds};

  // The keyboard changes `isTall`. The field has one parent in both layouts, to keep its focus.
  return (
    <TapShield
      isActive={isLocked}
      style={[
        isTall ? {gap: rowGap} : styles.singleRow,
        isLocked && styles.locked,
        !legalActions && styles.hidden,
      ]}>
      {!!amount.error && <AmountError message={amount.error} />}
      <OptionRow style={!isTall && styles.presetsBesideField}>
        {PRESET_NAMES.map(name => {
          const preset = findPreset(name);
          return (
            <PresetButton
              key={name}
              name={name}
              isChecked={!!preset && table.typedAmount !== null && preset.to === amount.to}
              disabled={legalActions !== null && !preset}
              onPressIn={onPressIn}
              onSelect={selectPreset}
            />
          );
        })}
      </OptionRow>
      <OptionRow style={!isTall && styles.narrowField}>
        {isTall && <StepButton bigBlindCount={-1} {...stepProps} />}
        {legalActions && (
          <AmountField
            key={guardKey}
            amount={amount}
            isEditable={!isDisabled}
            onChangeText={setText}
          />
        )}
        {isTall && <StepButton bigBlindCount={1} {...stepProps} />}
      </OptionRow>
    </TapShield>
  );
}

const styles = StyleSheet.create({
  hidden: {display: 'none'},
  locked: {opacity: 0.8},
  singleRow: {flexDirection: 'row', gap: 5},
  narrowField: {width: 90},
  presetsBesideField: {flex: 1},
});
