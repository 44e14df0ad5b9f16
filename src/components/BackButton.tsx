import {useNavigation} from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';

export function BackButton({onPress}: {onPress?: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ArrowLeft2}
      label={t('actions.back')}
      onPress={onPress ?? navigation.goBack}
    />
  );
}
