import {View} from 'react-native';
import {useSeatedTableIds} from '../../hooks/useLiveTables';
import {useColumnSize} from '../../hooks/useScreenLayout';
import {MAX_CORNER_BUBBLES} from '../../theme/tableLayout';
import {getBubbleRowsHeight} from '../../utils/bubbleLayout';

/** Keeps the default position of compact bubbles free, so that they cover none of a screen. */
export function BubbleRowSpacer() {
  const bubbleCount = useSeatedTableIds().length;
  const height = getBubbleRowsHeight(bubbleCount, useColumnSize().width);
  return bubbleCount > MAX_CORNER_BUBBLES && <View className="-my-1" style={{height}} />;
}
