import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from './Button';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  /** The next step. */
  action?: {label: string; onPress: () => void};
  children?: ReactNode;
}

export function EmptyState({icon, title, message, action, children}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-card bg-violet/15">
        <Icon icon={icon} color="link" size={34} bold />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {!!message && (
        <Text color="soft" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} className="mt-3 min-w-40" />}
      {children}
    </View>
  );
}
