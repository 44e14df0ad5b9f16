import {View, type ViewProps} from 'react-native';
import {Text} from '../../../components/Text';
import {FIXED_HEIGHT_TEXT_PROPS} from '../../../theme/fonts';
import {ACTION_ROW_HEIGHT, CONTROL_ROW_HEIGHT} from '../layout/controlsLayout';

export function OptionRow(viewProps: ViewProps) {
  return <View {...viewProps} style={{flexDirection: 'row', gap: 5, height: CONTROL_ROW_HEIGHT}} />;
}

/** The bottom row, under the thumb. */
export function ActionRow(viewProps: ViewProps) {
  return <View {...viewProps} style={{flexDirection: 'row', gap: 8, height: ACTION_ROW_HEIGHT}} />;
}

/** Its padding matches a button's border, so that it takes the same share of a row. */
export function ControlMessage({message}: {message: string}) {
  return (
    <View className="flex-1 justify-center px-px">
      <Text
        variant="detail"
        color="soft"
        numberOfLines={2}
        {...FIXED_HEIGHT_TEXT_PROPS}
        className="text-center">
        {message}
      </Text>
    </View>
  );
}
