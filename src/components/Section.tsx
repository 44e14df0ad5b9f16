import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({title, action, children}: SectionProps) {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3 pt-1">
        <Text role="heading" variant="subheading" className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
