import type {ClubProfile} from '@feltside/contract';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import {useController, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSelect, FormTextField} from '../../../components/FormFields';
import {PickerField} from '../../../components/PickerField';
import {Section} from '../../../components/Section';
import {useCountryOptions} from '../../../hooks/useLocaleOptions';
import {translateIssue} from '../../../services/apiError';

interface LocationFieldsProps {
  control: Control<ClubProfile>;
  onPinPress: () => void;
}

export function LocationFields({control, onPinPress}: LocationFieldsProps) {
  const {t} = useTranslation('console');
  const countryOptions = useCountryOptions();
  const hasAddress = useWatch({control, name: 'address'}).trim() !== '';
  const {field, fieldState} = useController({control, name: 'location'});
  return (
    <Section title={t('profile.location')}>
      <FormSelect
        control={control}
        name="country"
        label={t('profile.country')}
        options={countryOptions}
        searchable
      />
      <FormTextField
        control={control}
        name="address"
        label={t('profile.address')}
        hint={t('profile.addressHint')}
        autoCapitalize="words"
      />
      {hasAddress && (
        <PickerField
          label={t('profile.pin')}
          icon={Location}
          valueLabel={field.value ? t('profile.pinPlaced') : undefined}
          error={fieldState.error && translateIssue(fieldState.error.message)}
          onPress={onPinPress}
        />
      )}
      <FormTextField control={control} name="phone" label={t('profile.phone')} inputMode="tel" />
    </Section>
  );
}
