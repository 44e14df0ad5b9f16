import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import Setting4 from 'iconsax-react-nativejs/dist/esm/Setting4';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useCountryNames} from '../../../hooks/useLocaleOptions';
import {useEventFilters} from '../hooks/useEventFilters';
import {EventFilterSheet} from './EventFilterSheet';

/** Summarises the event filters and opens their sheet. */
export function EventFilterBar() {
  const {t} = useTranslation(['discover', 'common']);
  const countryNames = useCountryNames();
  const {country, type, game, mode} = useEventFilters().filters;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const summary = [
    country ? countryNames?.[country] : t('filters.allCountries'),
    type && t(`common:eventTypes.${type}`),
    game && t(`common:games.${game}`),
    mode && t(`common:modes.${mode}`),
    !type && !game && !mode && t('filters.allEvents'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <Touchable
        aria-label={`${t('filters.title')}: ${summary}`}
        onPress={() => setIsSheetVisible(true)}
        className="min-h-12 flex-row items-center gap-2.5 rounded-full bg-ink/[0.07] px-4">
        <Icon icon={Setting4} size={18} />
        <Text variant="label" numberOfLines={1} className="flex-1">
          {summary}
        </Text>
        <Icon icon={ArrowDown2} color="soft" size={16} />
      </Touchable>
      <EventFilterSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
