import {clubProfileSchema, type ClubProfile, type Coordinates} from '@feltside/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard, View} from 'react-native';
import {useIsUploadingImage} from '../../../components/ImageField';
import {Screen} from '../../../components/Screen';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useSaveClubProfile} from '../../../hooks/useManagedClub';
import {SubmitSection} from '../components/SubmitSection';
import {HoursFields} from './HoursFields';
import {IdentityFields} from './IdentityFields';
import {LocationFields} from './LocationFields';
import {PaymentFields} from './PaymentFields';
import {PinPicker} from './PinPicker';

interface ClubEditorProps {
  clubId: string;
  profile: ClubProfile;
  title: string;
  submitLabel: string;
  onSaved: () => void;
}

export function ClubEditor({clubId, profile, title, submitLabel, onSaved}: ClubEditorProps) {
  const saveProfile = useSaveClubProfile(clubId);
  const isUploadingLogo = useIsUploadingImage();
  const [isPlacingPin, setIsPlacingPin] = useState(false);
  const form = useForm({
    resolver: zodResolver(clubProfileSchema),
    // A refetch replaces cached values, except in the fields that the user has changed.
    values: profile,
    resetOptions: {keepDirtyValues: true},
  });
  const {control} = form;
  const {isDirty, errors} = form.formState;
  const {allowLeaving} = useDiscardGuard(isDirty);
  const submission = useFormSubmit(form, async values => {
    await saveProfile.mutateAsync(values);
    allowLeaving();
    onSaved();
  });

  function openPinPicker() {
    Keyboard.dismiss();
    setIsPlacingPin(true);
  }

  function placePin(location: Coordinates) {
    form.setValue('location', location, {shouldDirty: true});
    form.clearErrors('location');
    setIsPlacingPin(false);
  }

  return (
    <>
      <View className="flex-1" aria-hidden={isPlacingPin}>
        <Screen title={title}>
          <IdentityFields control={control} />
          <LocationFields control={control} onPinPress={openPinPicker} />
          <HoursFields control={control} />
          <PaymentFields control={control} />
          <SubmitSection
            label={submitLabel}
            submission={submission}
            fieldErrors={errors}
            disabled={isUploadingLogo}
          />
        </Screen>
      </View>
      {isPlacingPin && (
        <PinPicker
          location={form.getValues('location')}
          country={form.getValues('country')}
          onPlace={placePin}
          onClose={() => setIsPlacingPin(false)}
        />
      )}
    </>
  );
}
