import {integerInputSchema, openTableSchema, type OpenTableInput} from '@feltside/contract';
import {DEFAULT_TURN_SECONDS, GAME_RULES, POKER_GAMES, type PokerGame} from '@feltside/poker';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import * as z from 'zod';
import {FormChipGroup, FormTextField} from '../../../components/FormFields';
import {QueryState} from '../../../components/QueryState';
import {Screen} from '../../../components/Screen';
import {useOpenCashTable} from '../../../hooks/useCashTables';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useManagedClub} from '../../../hooks/useManagedClub';
import type {ScreenProps} from '../../../types/navigation';
import {SubmitSection} from '../components/SubmitSection';
import {listSeatCountOptions} from '../listSeatCountOptions';

const TURN_SECONDS_CHOICES = [15, DEFAULT_TURN_SECONDS, 30, 60];

const {shape} = openTableSchema;
const tableFormSchema = z
  .object({
    ...shape,
    smallBlind: integerInputSchema.pipe(shape.smallBlind),
    bigBlind: integerInputSchema.pipe(shape.bigBlind),
  })
  .transform((table): OpenTableInput => table)
  .pipe(openTableSchema);

const DEFAULT_VALUES: z.input<typeof tableFormSchema> = {
  name: '',
  game: 'holdem',
  smallBlind: '',
  bigBlind: '',
  maxSeats: 6,
  turnSeconds: DEFAULT_TURN_SECONDS,
};

function TableForm({route, navigation}: ScreenProps<'OpenTable'>) {
  const {t} = useTranslation(['console', 'common', 'events']);
  const {clubId} = route.params;
  const [tableId] = useState(() => createUuid());
  const openTable = useOpenCashTable(clubId, tableId);
  const form = useForm({resolver: zodResolver(tableFormSchema), defaultValues: DEFAULT_VALUES});
  const {control} = form;
  const {isDirty, errors} = form.formState;
  const game = useWatch({control, name: 'game'});
  const {allowLeaving} = useDiscardGuard(isDirty);
  const submission = useFormSubmit(form, async table => {
    await openTable.mutateAsync(table);
    allowLeaving();
    navigation.popTo('ClubTables', {clubId});
  });

  function limitSeats(newGame: PokerGame) {
    form.setValue('maxSeats', Math.min(form.getValues('maxSeats'), GAME_RULES[newGame].maxSeats));
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('tables.name')}
        autoCapitalize="words"
      />
      <FormChipGroup
        control={control}
        name="game"
        label={t('events:game')}
        options={POKER_GAMES.map(value => ({value, label: t(`common:games.${value}`)}))}
        onValueChange={limitSeats}
      />
      <View className="flex-row gap-3">
        {(['smallBlind', 'bigBlind'] as const).map(name => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`tables.${name}`)}
            inputMode="numeric"
            className="flex-1"
          />
        ))}
      </View>
      <FormChipGroup
        control={control}
        name="maxSeats"
        label={t('events:seats')}
        options={listSeatCountOptions(GAME_RULES[game].maxSeats)}
      />
      <FormChipGroup
        control={control}
        name="turnSeconds"
        label={t('tables.turnTime')}
        options={TURN_SECONDS_CHOICES.map(value => ({
          value,
          label: t('tables.seconds', {seconds: value}),
        }))}
      />
      <SubmitSection label={t('tables.open')} submission={submission} fieldErrors={errors} />
    </>
  );
}

export function OpenTableScreen(props: ScreenProps<'OpenTable'>) {
  const {t} = useTranslation('console');
  const clubQuery = useManagedClub(props.route.params.clubId);
  return (
    <Screen title={t('tables.newTitle')} subtitle={clubQuery.data?.name}>
      <QueryState query={clubQuery}>{() => <TableForm {...props} />}</QueryState>
    </Screen>
  );
}
