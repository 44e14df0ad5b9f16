import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsTabScreen} from '../hooks/useScreenLayout';
import {BackButton} from './BackButton';
import {BubbleRowSpacer} from './bubbles/BubbleRowSpacer';
import {Glow} from './Glow';
import {NotificationBell} from './NotificationBell';
import {Text} from './Text';

export interface ScreenHeaderProps {
  /** A string, or a control that takes the title's place. */
  title: ReactNode;
  subtitle?: string;
  actions?: ReactNode;
  /** Rendered below the title row, such as a search field. */
  headerContent?: ReactNode;
  onBack?: () => void;
}

/** A tab's header has the notification bell; any other has the back button. */
export function ScreenHeader({title, subtitle, actions, headerContent, onBack}: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  return (
    <View
      className="z-10 gap-3 overflow-hidden rounded-b-sheet bg-card px-5 pb-4"
      style={{paddingTop: insets.top + 14}}>
      <Glow radius={280} />
      <View className="min-h-11 flex-row items-center gap-3">
        {!isTabScreen && <BackButton onPress={onBack} />}
        <View className="flex-1">
          {typeof title === 'string' ? (
            <Text role="heading" variant={isTabScreen ? 'title' : 'heading'} numberOfLines={1}>
              {title}
            </Text>
          ) : (
            title
          )}
          {!!subtitle && (
            <Text variant="detail" color="soft" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          {actions}
          {isTabScreen && <NotificationBell />}
        </View>
      </View>
      <BubbleRowSpacer />
      {headerContent}
    </View>
  );
}
