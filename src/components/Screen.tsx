import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomClearance} from '../hooks/useScreenLayout';
import {SCREEN_MARGIN} from '../theme/layout';
import {ConnectionBanner} from './ConnectionBanner';
import {Glow} from './Glow';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** False gives `children` the whole body, without margins: for a list or a map. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of a screen. Without `title` it has no header, and a glow behind its content. */
export function Screen({title, scroll = true, footer, children, ...headerProps}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  return (
    <View className="flex-1 bg-ground">
      {title === undefined && <Glow />}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {title === undefined ? (
          <View style={{height: insets.top}} />
        ) : (
          <ScreenHeader title={title} {...headerProps} />
        )}
        <ConnectionBanner />
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            className="flex-1"
            contentContainerClassName="grow">
            <View
              className="grow gap-4 px-5 pt-4"
              style={{paddingBottom: footer ? SCREEN_MARGIN : bottomClearance}}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {!!footer && (
          <View className="gap-2 px-5 pt-3" style={{paddingBottom: bottomClearance}}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
