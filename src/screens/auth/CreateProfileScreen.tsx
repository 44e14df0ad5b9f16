import {
  COUNTRY_CODES,
  profileInputSchema,
  type Language,
  type ProfileInput,
} from '@feltside/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ErrorBanner} from '../../components/ErrorBanner';
import {FormCheckbox, FormSelect} from '../../components/FormFields';
import {useIsUploadingImage} from '../../components/ImageField';
import {ProfileFields} from '../../components/ProfileFields';
import {Screen} from '../../components/Screen';
import {useSaveProfile, useSignOut, useUser} from '../../hooks/useAccount';
import {useConfirmDiscard} from '../../hooks/useConfirm';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useLanguage} from '../../hooks/useLanguage';
import {LANGUAGE_OPTIONS, useCurrencyOptions} from '../../hooks/useLocaleOptions';
import {usePlatform} from '../../platform/PlatformContext';
import {updatePreferences} from '../../store/preferences';
import {suggestCurrency} from '../../utils/currencies';

function createDefaultValues(deviceLocale: string, language: Language): ProfileInput {
  const country = deviceLocale.split(/[-_]/).find(subtag => COUNTRY_CODES.includes(subtag)) ?? '';
  const currency = country && suggestCurrency(country);
  return {displayName: '', photoId: null, phone: '', country, language, currency, isAdult: false};
}

export function CreateProfileScreen() {
  const {t} = useTranslation(['auth', 'common']);
  const {deviceLocale} = usePlatform();
  const user = useUser();
  const language = useLanguage();
  const currencyOptions = useCurrencyOptions();
  const isUploadingPhoto = useIsUploadingImage();
  const confirmDiscard = useConfirmDiscard();
  const saveProfile = useSaveProfile();
  const signOut = useSignOut();
  const form = useForm({
    resolver: zodResolver(profileInputSchema),
    defaultValues: createDefaultValues(deviceLocale, language),
  });
  const {isDirty} = form.formState;
  const {submit, isSubmitting, error} = useFormSubmit(form, saveProfile.mutateAsync);

  async function returnToSignIn() {
    if (!isDirty || (await confirmDiscard())) {
      signOut.mutate();
    }
  }

  return (
    <Screen title={t('profile.title')} subtitle={user?.email} onBack={returnToSignIn}>
      <ProfileFields
        form={form}
        onCountryChange={country =>
          form.setValue('currency', suggestCurrency(country), {shouldValidate: true})
        }
      />
      <FormSelect
        control={form.control}
        name="language"
        label={t('profile.language')}
        options={LANGUAGE_OPTIONS}
        onValueChange={value => updatePreferences({language: value})}
      />
      <FormSelect
        control={form.control}
        name="currency"
        label={t('profile.currency')}
        options={currencyOptions}
        searchable
      />
      <FormCheckbox control={form.control} name="isAdult" label={t('profile.isAdult')} />
      <ErrorBanner error={error} />
      <Button
        label={t('common:actions.continue')}
        loading={isSubmitting}
        disabled={isUploadingPhoto}
        requiresConnection
        onPress={submit}
      />
    </Screen>
  );
}
