import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';

export function HandSection({
  title,
  trailing,
  children,
}: PropsWithChildren<{title: string; trailing?: ReactNode}>) {
  return (
    <Card role="region" aria-label={title} padding="none" className="gap-2 px-4 py-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </Card>
  );
}
