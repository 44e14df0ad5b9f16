import {View, type ViewProps} from 'react-native';
import {Touchable} from './Touchable';

const PADDINGS = {regular: 'p-4', rows: 'px-4 py-1', none: 'overflow-hidden'};

interface CardProps extends ViewProps {
  onPress?: () => void;
  /** `rows` suits ListRow, DetailRow and SwitchRow children, which have their own spacing. */
  padding?: keyof typeof PADDINGS;
}

export function Card({onPress, padding = 'regular', className = '', ...viewProps}: CardProps) {
  const classes = `rounded-card border border-line bg-card ${PADDINGS[padding]} ${className}`;
  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} className={classes} />
  ) : (
    <View {...viewProps} className={classes} />
  );
}
