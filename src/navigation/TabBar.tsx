import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import User from 'iconsax-react-nativejs/dist/esm/User';
import Wallet2 from 'iconsax-react-nativejs/dist/esm/Wallet2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PlayingCardsGlyph} from '../components/glyphs';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {FLOATING_SHADOW, TAB_BAR_HEIGHT, TAB_BAR_OFFSET} from '../theme/layout';

const TABS = [
  {name: 'Discover', icon: Location, labelKey: 'tabs.discover'},
  {name: 'Play', icon: PlayingCardsGlyph, labelKey: 'tabs.play'},
  {name: 'Bookings', icon: Calendar, labelKey: 'tabs.bookings'},
  {name: 'Wallets', icon: Wallet2, labelKey: 'tabs.wallets'},
  {name: 'Profile', icon: User, labelKey: 'tabs.profile'},
] as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="absolute inset-x-4 flex-row items-center rounded-full border border-ink/15 bg-card px-2"
      style={[FLOATING_SHADOW, {height: TAB_BAR_HEIGHT, bottom: insets.bottom + TAB_BAR_OFFSET}]}>
      {TABS.map(({name, icon, labelKey}) => {
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className={`h-12 min-w-11 flex-row items-center justify-center gap-2 rounded-full ${isSelected ? 'shrink bg-ink px-4' : 'flex-1'}`}>
            <Icon icon={icon} color={isSelected ? 'ground' : 'soft'} bold={isSelected} />
            {isSelected && (
              <Text
                variant="label"
                weight="semibold"
                color="ground"
                numberOfLines={1}
                className="shrink">
                {t(labelKey)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
