import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {ColorToken} from '../theme/palettes';
import {useTheme} from '../theme/ThemeScope';

export function Spinner({color = 'soft'}: {color?: ColorToken}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return <ActivityIndicator aria-label={t('states.loading')} color={colors[color]} />;
}
