import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import TextalignLeft from 'iconsax-react-nativejs/dist/esm/TextalignLeft';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import type {ClubSearch} from '../hooks/useClubSearch';

export function MapToolbar({search}: {search: ClubSearch}) {
  const {t} = useTranslation('discover');
  return (
    <View pointerEvents="box-none" className="flex-row justify-between gap-2">
      <Chip
        label={t('openNow')}
        icon={Clock}
        selected={search.filters.open === 'now'}
        onPress={search.toggleOpenNow}
      />
      <Chip
        label={t('list.title')}
        icon={TextalignLeft}
        selected={search.isListShown}
        onPress={() => search.setIsListShown(!search.isListShown)}
      />
    </View>
  );
}
