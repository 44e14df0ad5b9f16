import {View} from 'react-native';
import {ClubLogo} from '../../../components/ClubLogo';
import {Icon, type Glyph} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {ColorToken} from '../../../theme/palettes';

/** About three lines on a small phone. */
const MAX_LARGE_TITLE_LENGTH = 60;

interface InviteHeadingProps {
  logoUrl: string | null;
  /** Drawn on the corner of the logo. */
  status?: {icon: Glyph; color: ColorToken};
  title: string;
  message: string;
}

export function InviteHeading({logoUrl, status, title, message}: InviteHeadingProps) {
  return (
    <View aria-live="polite" className="gap-2">
      <View className="mb-2 self-center">
        <ClubLogo logoUrl={logoUrl} size={88} />
        {status && (
          <View className="absolute -bottom-2 -right-3 h-10 w-10 items-center justify-center rounded-full border border-line bg-card">
            <Icon {...status} bold />
          </View>
        )}
      </View>
      <Text
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        className="text-center">
        {title}
      </Text>
      <Text color="soft" className="text-center">
        {message}
      </Text>
    </View>
  );
}
