import type {EventInput, EventSummary, ManagedClub} from '@feltside/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {Banner} from '../../../components/Banner';
import {FormTextField} from '../../../components/FormFields';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useSaveEvent} from '../../../hooks/useEventManagement';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {SubmitSection} from '../components/SubmitSection';
import {createEventFormSchema, type EventFormValues} from './eventFormValues';
import {EventKindFields} from './EventKindFields';
import {EventScheduleFields} from './EventScheduleFields';
import {EventStakeFields} from './EventStakeFields';

interface EventFormProps {
  club: ManagedClub;
  initialValues: EventFormValues;
  /** Omitted for a new event. */
  savedEvent?: EventSummary;
}

export function EventForm({club, initialValues, savedEvent}: EventFormProps) {
  const {t} = useTranslation(['console', 'common']);
  const navigation = useNavigation();
  const [eventId] = useState(() => savedEvent?.id ?? createUuid());
  const saveEvent = useSaveEvent({clubId: club.id, eventId});
  const currency = savedEvent?.currency ?? club.profile.currency;
  const hasPlayers = (savedEvent?.seatsTaken ?? 0) > 0;
  const form = useForm<EventFormValues, unknown, EventInput>({
    resolver: (values, ...rest) =>
      zodResolver(createEventFormSchema(values, currency))(values, ...rest),
    // A refetch replaces cached values, except in the fields that the user has changed.
    values: initialValues,
    resetOptions: {keepDirtyValues: true},
  });
  const {isDirty, errors} = form.formState;
  const {allowLeaving} = useDiscardGuard(isDirty);
  const submission = useFormSubmit(form, async input => {
    await saveEvent.mutateAsync(input);
    allowLeaving();
    const createAction = savedEvent ? StackActions.popTo : StackActions.replace;
    navigation.dispatch(createAction('ManagedEvent', {eventId}));
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('editor.name')}
        autoCapitalize="words"
      />
      <EventKindFields form={form} isPublished={savedEvent !== undefined} />
      <EventStakeFields form={form} currency={currency} isBuyInLocked={hasPlayers} />
      <EventScheduleFields form={form} timeZone={club.profile.timeZone} />
      {hasPlayers && <Banner message={t('editor.playersNotified')} />}
      <SubmitSection
        label={savedEvent ? t('common:actions.save') : t('editor.publish')}
        submission={submission}
        fieldErrors={errors}
      />
    </>
  );
}
