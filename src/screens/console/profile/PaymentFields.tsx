import type {ClubProfile} from '@feltside/contract';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSelect, FormTextField} from '../../../components/FormFields';
import {Section} from '../../../components/Section';
import {useCurrencyOptions} from '../../../hooks/useLocaleOptions';

export function PaymentFields({control}: {control: Control<ClubProfile>}) {
  const {t} = useTranslation('console');
  const currencyOptions = useCurrencyOptions();
  return (
    <Section title={t('profile.payments')}>
      <FormSelect
        control={control}
        name="currency"
        label={t('profile.currency')}
        hint={t('profile.currencyHint')}
        options={currencyOptions}
        searchable
      />
      <FormTextField
        control={control}
        name="paymentLink"
        label={t('profile.paymentLink')}
        hint={t('profile.paymentLinkHint')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Section>
  );
}
