import {getCurrencyDecimals, type Profile} from '@feltside/contract';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Money from 'iconsax-react-nativejs/dist/esm/Money';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import Tag from 'iconsax-react-nativejs/dist/esm/Tag';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Section} from '../../../components/Section';
import {showErrorToast} from '../../../components/Toast';
import {useSaveProfile} from '../../../hooks/useAccount';
import {LANGUAGE_OPTIONS, useCurrencyOptions} from '../../../hooks/useLocaleOptions';
import {updatePreferences, usePreferencesStore} from '../../../store/preferences';
import {formatMoney} from '../../../utils/currencies';
import {toProfileInput} from '../toProfileInput';
import {SelectRow} from './SelectRow';

const THEMES = ['system', 'light', 'dark'] as const;
const CURRENCY_DISPLAYS = ['symbol', 'code'] as const;
const EXAMPLE_PRICE = 150;

export function DisplaySection({profile}: {profile: Profile}) {
  const {t} = useTranslation('account');
  const preferences = usePreferencesStore();
  const currencyOptions = useCurrencyOptions();
  const saveProfile = useSaveProfile();
  const {language, currency} = profile;

  const exampleMinorUnits = EXAMPLE_PRICE * 10 ** getCurrencyDecimals(currency);
  const currencyDisplayOptions = CURRENCY_DISPLAYS.map(currencyDisplay => ({
    value: currencyDisplay,
    label: t(`display.currencyDisplays.${currencyDisplay}`),
    description: formatMoney(exampleMinorUnits, {currency, currencyDisplay, language}),
  }));

  function updateProfile(changes: Partial<Profile>) {
    saveProfile.mutate(toProfileInput({...profile, ...changes}), {onError: showErrorToast});
  }

  return (
    <Section title={t('display.title')}>
      <Card padding="rows">
        <SelectRow
          title={t('display.language')}
          icon={Global}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={value => updateProfile({language: value})}
          requiresConnection
        />
        <SelectRow
          title={t('display.theme')}
          icon={Moon}
          options={THEMES.map(value => ({value, label: t(`display.themes.${value}`)}))}
          value={preferences.theme}
          onChange={theme => updatePreferences({theme})}
        />
        <SelectRow
          title={t('display.currency')}
          icon={Money}
          options={currencyOptions}
          value={currency}
          valueLabel={currency}
          onChange={value => updateProfile({currency: value})}
          searchable
          requiresConnection
        />
        <SelectRow
          title={t('display.currencyDisplay')}
          icon={Tag}
          options={currencyDisplayOptions}
          value={preferences.currencyDisplay}
          onChange={currencyDisplay => updatePreferences({currencyDisplay})}
        />
      </Card>
    </Section>
  );
}
