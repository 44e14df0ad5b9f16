import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Text} from './Text';
import {PALETTES} from '../theme/palettes';
import {useTheme} from '../theme/ThemeScope';

const SIZE = 56;
const CENTER = SIZE / 2;
const FELT_RADIUS = 18;
const SEAT_RADIUS = 3.5;
const SEAT_DISTANCE = 23.5;

/** A small felt with a dot for each seat, filled for those that are taken. */
export function SeatMap({seatsTaken, maxSeats}: {seatsTaken: number; maxSeats: number}) {
  const {colors} = useTheme();
  const angles = Array.from({length: maxSeats}, (_, index) => (2 * Math.PI * index) / maxSeats);
  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={SIZE} height={SIZE}>
        <Circle cx={CENTER} cy={CENTER} r={FELT_RADIUS} fill={colors.felt} />
        {angles.map((angle, index) => (
          <Circle
            key={angle}
            cx={CENTER + SEAT_DISTANCE * Math.sin(angle)}
            cy={CENTER - SEAT_DISTANCE * Math.cos(angle)}
            r={SEAT_RADIUS}
            fill={index < seatsTaken ? colors.violet : 'none'}
            stroke={index < seatsTaken ? colors.violet : colors.soft}
          />
        ))}
      </Svg>
      <Text
        variant="caption"
        weight="bold"
        allowFontScaling={false}
        className="absolute"
        style={{color: PALETTES.dark.ink}}>
        {seatsTaken}/{maxSeats}
      </Text>
    </View>
  );
}
