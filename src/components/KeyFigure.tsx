import {View} from 'react-native';
import {Text} from './Text';

/** A labelled value inside a card. Several share a wrapping row. */
export function KeyFigure({label, value}: {label: string; value: string}) {
  return (
    <View className="grow rounded-field bg-ground px-3.5 py-2.5">
      <Text variant="caption" color="soft">
        {label}
      </Text>
      <Text weight="bold" selectable>
        {value}
      </Text>
    </View>
  );
}
