import {EVENT_GAMES, EVENT_MODES, EVENT_TYPES, type EventMode} from '@feltside/contract';
import {POKER_GAMES} from '@feltside/poker';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormChipGroup} from '../../../components/FormFields';
import type {EventFormState} from './eventFormValues';

const ONLINE_TYPES = EVENT_TYPES.filter(type => type !== 'cash');

/** The mode and type of a published event are fixed. */
export function EventKindFields({form, isPublished}: {form: EventFormState; isPublished: boolean}) {
  const {t} = useTranslation(['events', 'common']);
  const {control} = form;
  const isLive = useWatch({control, name: 'mode'}) === 'live';
  const types = isLive ? EVENT_TYPES : ONLINE_TYPES;
  const games = isLive ? EVENT_GAMES : POKER_GAMES;

  function replaceLiveOnlyChoices(mode: EventMode) {
    if (mode === 'online' && form.getValues('type') === 'cash') {
      form.setValue('type', 'tournament');
    }
    if (mode === 'online' && form.getValues('game') === 'dealers_choice') {
      form.setValue('game', 'holdem');
    }
  }

  return (
    <>
      {!isPublished && (
        <>
          <FormChipGroup
            control={control}
            name="mode"
            label={t('mode')}
            options={EVENT_MODES.map(value => ({value, label: t(`common:modes.${value}`)}))}
            onValueChange={replaceLiveOnlyChoices}
          />
          <FormChipGroup
            control={control}
            name="type"
            label={t('type')}
            options={types.map(value => ({value, label: t(`common:eventTypes.${value}`)}))}
          />
        </>
      )}
      <FormChipGroup
        control={control}
        name="game"
        label={t('game')}
        options={games.map(value => ({value, label: t(`common:games.${value}`)}))}
      />
    </>
  );
}
