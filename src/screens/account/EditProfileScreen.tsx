import {profileInputSchema} from '@feltside/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ErrorBanner} from '../../components/ErrorBanner';
import {useIsUploadingImage} from '../../components/ImageField';
import {ProfileFields} from '../../components/ProfileFields';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/Toast';
import {useProfile, useSaveProfile} from '../../hooks/useAccount';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import type {ScreenProps} from '../../types/navigation';
import {toProfileInput} from './toProfileInput';

export function EditProfileScreen({navigation}: ScreenProps<'EditProfile'>) {
  const {t} = useTranslation(['account', 'common']);
  const profile = useProfile();
  const isUploadingPhoto = useIsUploadingImage();
  const saveProfile = useSaveProfile();
  const form = useForm({
    resolver: zodResolver(profileInputSchema),
    defaultValues: profile ? toProfileInput(profile) : undefined,
  });
  const {allowLeaving} = useDiscardGuard(form.formState.isDirty);
  const {submit, isSubmitting, error} = useFormSubmit(form, async values => {
    await saveProfile.mutateAsync(values);
    showToast({tone: 'success', message: t('profileSaved')});
    allowLeaving();
    navigation.popTo('Tabs', {screen: 'Profile'});
  });

  return (
    <Screen
      title={t('editProfile')}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('common:actions.save')}
            loading={isSubmitting}
            disabled={isUploadingPhoto}
            requiresConnection
            onPress={submit}
          />
        </>
      }>
      <ProfileFields form={form} />
    </Screen>
  );
}
