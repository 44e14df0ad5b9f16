import {createChipRangeInputSchema, type TableSummary, type Wallet} from '@feltside/contract';
import {getBuyInRange, MIN_SEATS} from '@feltside/poker';
import {zodResolver} from '@hookform/resolvers/zod';
import Coin from 'iconsax-react-nativejs/dist/esm/Coin';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import * as z from 'zod';
import {useFormSubmit} from '../hooks/useFormSubmit';
import {sendIntent} from '../services/tableSocket';
import {suggestBuyIn} from '../utils/buyIns';
import {formatChips} from '../utils/chips';
import {Button} from './Button';
import {Chip} from './Chip';
import {ChipShortfall} from './ChipShortfall';
import {ClubLogo} from './ClubLogo';
import {ErrorBanner} from './ErrorBanner';
import {FormSwitchRow, FormTextField} from './FormFields';
import {Text} from './Text';

const PRESET_BIG_BLINDS = [20, 50, 100];

export type BuyInTable = Omit<TableSummary, 'status'>;

interface BuyInFormProps {
  table: BuyInTable;
  seatIndex: number | undefined;
  wallet: Wallet;
  onRequestChips: () => void;
  onSeated: () => void;
}

function WalletBalance({wallet}: {wallet: Wallet}) {
  const {t} = useTranslation('play');
  return (
    <View className="flex-row items-center gap-3 rounded-field bg-tonal py-2.5 pl-3 pr-4">
      <ClubLogo logoUrl={wallet.club.logoUrl} size={28} />
      <Text variant="label" color="soft" numberOfLines={1} className="flex-1">
        {t('buyIn.wallet', {club: wallet.club.name})}
      </Text>
      <Text variant="subheading">{formatChips(wallet.balance)}</Text>
    </View>
  );
}

export function BuyInForm({table, seatIndex, wallet, onRequestChips, onSeated}: BuyInFormProps) {
  const {t} = useTranslation('play');
  const {min, max} = getBuyInRange(table);
  const buyInSchema = createChipRangeInputSchema({min, max});
  const defaultBuyIn = suggestBuyIn(wallet.balance, {min, max});
  const form = useForm({
    resolver: zodResolver(z.object({buyIn: buyInSchema, postsBigBlind: z.boolean()})),
    // The default follows the balance, as when a chip request is approved, until it is edited.
    values: {buyIn: formatChips(defaultBuyIn), postsBigBlind: true},
    resetOptions: {keepDirtyValues: true},
  });
  const {submit, isSubmitting, error} = useFormSubmit(form, async values => {
    await sendIntent({
      type: 'sit',
      tableId: table.id,
      seatIndex,
      requestId: createUuid(),
      ...values,
    });
    onSeated();
  });
  const {buyIn: buyInText, postsBigBlind} = useWatch({control: form.control});
  const buyIn = buyInSchema.safeParse(buyInText).data;

  function selectPreset(amount: number) {
    form.setValue('buyIn', formatChips(amount), {shouldDirty: true, shouldValidate: true});
  }

  return (
    <>
      <WalletBalance wallet={wallet} />
      <View className="gap-2.5">
        <FormTextField
          control={form.control}
          name="buyIn"
          label={t('buyIn.amount', {min: formatChips(min), max: formatChips(max)})}
          icon={Coin}
          inputMode="numeric"
          selectTextOnFocus
          onSubmitEditing={submit}
        />
        <View role="radiogroup" aria-label={t('buyIn.presets')} className="flex-row gap-2">
          {PRESET_BIG_BLINDS.map(bigBlinds => (
            <View key={bigBlinds} className="flex-1">
              <Chip
                role="radio"
                label={t('buyIn.preset', {bigBlinds})}
                selected={buyIn === bigBlinds * table.bigBlind}
                onPress={() => selectPreset(bigBlinds * table.bigBlind)}
              />
            </View>
          ))}
        </View>
        {table.seatsTaken >= MIN_SEATS && (
          <FormSwitchRow
            control={form.control}
            name="postsBigBlind"
            label={t('buyIn.post')}
            description={t(postsBigBlind ? 'buyIn.postOn' : 'buyIn.postOff', {
              amount: formatChips(table.bigBlind),
            })}
          />
        )}
      </View>
      <ErrorBanner error={error} />
      {wallet.balance < (buyIn ?? min) ? (
        <ChipShortfall wallet={wallet} onRequestChips={onRequestChips} />
      ) : (
        <Button
          label={buyIn ? t('buyIn.submitAmount', {amount: formatChips(buyIn)}) : t('buyIn.submit')}
          loading={isSubmitting}
          requiresConnection
          onPress={submit}
        />
      )}
    </>
  );
}
