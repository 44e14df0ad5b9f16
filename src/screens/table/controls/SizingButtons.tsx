import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import {memo} from 'react';
import {IconButton} from '../../../components/IconButton';
import {translateTable as t} from '../../../utils/translateTable';
import {ControlButton} from './ControlButton';

/** A preset that is not on offer keeps its position, disabled. */
export const PRESET_NAMES = ['third', 'half', 'two_thirds', 'pot', 'all_in'] as const;

export type PresetName = (typeof PRESET_NAMES)[number];

interface PresetButtonProps {
  name: PresetName;
  isChecked: boolean;
  disabled: boolean;
  onPressIn: () => void;
  onSelect: (name: PresetName) => void;
}

export const PresetButton = memo(function PresetButtonView({
  name,
  onSelect,
  ...buttonProps
}: PresetButtonProps) {
  return (
    <ControlButton
      {...buttonProps}
      role="radio"
      shape="option"
      label={t(`bet.presets.${name}`)}
      aria-label={t(`bet.presetLabels.${name}`)}
      onPress={() => onSelect(name)}
    />
  );
});

interface StepButtonProps {
  bigBlindCount: 1 | -1;
  disabled: boolean;
  onPressIn: () => void;
  onStep: (bigBlindCount: number) => void;
}

export const StepButton = memo(function StepButtonView({
  bigBlindCount,
  onStep,
  ...buttonProps
}: StepButtonProps) {
  const isIncrease = bigBlindCount > 0;
  return (
    <IconButton
      {...buttonProps}
      variant="card"
      icon={isIncrease ? Add : Minus}
      label={t(isIncrease ? 'bet.increase' : 'bet.decrease')}
      onPress={() => onStep(bigBlindCount)}
    />
  );
});
