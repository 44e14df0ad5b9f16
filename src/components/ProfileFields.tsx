import type {ProfileInput} from '@feltside/contract';
import User from 'iconsax-react-nativejs/dist/esm/User';
import {useController, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCountryOptions} from '../hooks/useLocaleOptions';
import {Avatar} from './Avatar';
import {FormSelect, FormTextField} from './FormFields';
import {Icon} from './Icon';
import {ImageField} from './ImageField';

interface ProfileFieldsProps {
  form: UseFormReturn<ProfileInput, unknown, ProfileInput>;
  onCountryChange?: (country: string) => void;
}

function PhotoPreview({name, photoUrl}: {name: string; photoUrl: string | null}) {
  if (photoUrl || name.trim()) {
    return <Avatar name={name} photoUrl={photoUrl} size={72} />;
  }
  return (
    <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-violet/15">
      <Icon icon={User} color="link" size={32} bold />
    </View>
  );
}

/** The photo, name, country and phone fields of the profile form. */
export function ProfileFields({form: {control}, onCountryChange}: ProfileFieldsProps) {
  const {t} = useTranslation('auth');
  const countryOptions = useCountryOptions();
  const displayName = useWatch({control, name: 'displayName'});
  const {field: photoField} = useController({control, name: 'photoId'});
  return (
    <>
      <ImageField
        label={t(photoField.value ? 'profile.changePhoto' : 'profile.addPhoto')}
        imageId={photoField.value}
        onChange={photoField.onChange}
        renderPreview={photoUrl => <PhotoPreview name={displayName} photoUrl={photoUrl} />}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
        autoComplete="nickname"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormSelect
        control={control}
        name="country"
        label={t('profile.country')}
        options={countryOptions}
        onValueChange={onCountryChange}
        searchable
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
