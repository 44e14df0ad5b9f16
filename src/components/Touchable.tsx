import {Pressable, type PressableProps} from 'react-native';

/** The base of every tappable part: a button role, a pressed state and a disabled state. */
export function Touchable({className = '', ...pressableProps}: PressableProps) {
  const opacity = pressableProps.disabled ? 'opacity-50' : '';
  return (
    <Pressable
      role="button"
      {...pressableProps}
      className={`active:opacity-60 ${opacity} ${className}`}
    />
  );
}
