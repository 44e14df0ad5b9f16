import {EVENT_GAMES, EVENT_MODES, EVENT_TYPES} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ChipGroup} from '../../../components/ChipGroup';
import {Select} from '../../../components/Select';
import {Sheet} from '../../../components/Sheet';
import {useCountryOptions} from '../../../hooks/useLocaleOptions';
import {useEventFilters} from '../hooks/useEventFilters';

export function EventFilterSheet({visible, onClose}: {visible: boolean; onClose: () => void}) {
  const {t} = useTranslation(['discover', 'events', 'common']);
  const countryOptions = useCountryOptions();
  const {filters, areDefault, updateFilters, resetFilters} = useEventFilters();
  const anyOption = {value: undefined, label: t('filters.any')};
  return (
    <Sheet visible={visible} onClose={onClose} title={t('filters.title')}>
      <View className="gap-2.5">
        <Select
          label={t('filters.country')}
          searchable
          options={[{value: undefined, label: t('filters.allCountries')}, ...countryOptions]}
          value={filters.country}
          onChange={country => updateFilters({country})}
        />
        <ChipGroup
          label={t('events:type')}
          options={[
            anyOption,
            ...EVENT_TYPES.map(value => ({value, label: t(`common:eventTypes.${value}`)})),
          ]}
          value={filters.type}
          onChange={type => updateFilters({type})}
        />
        <ChipGroup
          label={t('events:game')}
          options={[
            anyOption,
            ...EVENT_GAMES.map(value => ({value, label: t(`common:games.${value}`)})),
          ]}
          value={filters.game}
          onChange={game => updateFilters({game})}
        />
        <ChipGroup
          label={t('events:mode')}
          options={[
            anyOption,
            ...EVENT_MODES.map(value => ({value, label: t(`common:modes.${value}`)})),
          ]}
          value={filters.mode}
          onChange={mode => updateFilters({mode})}
        />
      </View>
      <View className="flex-row gap-2">
        <Button label={t('reset')} variant="outline" disabled={areDefault} onPress={resetFilters} />
        <Button label={t('filters.show')} onPress={onClose} className="flex-1" />
      </View>
    </Sheet>
  );
}
