import {createChipRangeInputSchema, type Wallet} from '@feltside/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import Coin from 'iconsax-react-nativejs/dist/esm/Coin';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import * as z from 'zod';
import {Button} from '../../../components/Button';
import {ChipRequestBanner} from '../../../components/ChipRequestBanner';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FormTextField} from '../../../components/FormFields';
import {Skeleton} from '../../../components/Skeleton';
import {showErrorToast} from '../../../components/Toast';
import {WalletState} from '../../../components/WalletState';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useRequestChips} from '../../../hooks/useWallets';
import {sendPurchase} from '../../../store/tablePurchases';
import {updateLiveTable, type LiveTable} from '../../../store/tables';
import {suggestBuyIn} from '../../../utils/buyIns';
import {formatChips} from '../../../utils/chips';

interface ChipPurchaseFormProps {
  type: 'rebuy' | 'addChips';
  table: LiveTable;
  range: {min: number; max: number};
  disabled?: boolean;
  onPurchased: () => void;
}

/** The wallet's chip request, unless it was already answered when the form opened. */
function useCurrentChipRequest({latestChipRequest: request}: Wallet) {
  const [answeredRequestId] = useState(request?.status === 'open' ? undefined : request?.id);
  return request?.id === answeredRequestId ? null : request;
}

function PurchaseFields({
  type,
  table: {info, typedPurchaseAmount},
  range,
  disabled,
  onPurchased,
  wallet,
}: ChipPurchaseFormProps & {wallet: Wallet}) {
  const {t} = useTranslation('table');
  // One id for the form's life: a second try after an unknown outcome cannot debit twice.
  const [requestId] = useState(() => createUuid());
  const chipRequest = useCurrentChipRequest(wallet);
  const requestChips = useRequestChips(info.club.id);
  const amountSchema = createChipRangeInputSchema(range);
  const defaultAmount = suggestBuyIn(wallet.balance, range);
  const [restoredAmount] = useState(() => amountSchema.safeParse(typedPurchaseAmount).data);
  const form = useForm({
    resolver: zodResolver(z.object({amount: amountSchema})),
    values: {amount: formatChips(restoredAmount ?? defaultAmount)},
    resetOptions: {keepDirtyValues: true},
  });
  const purchase = useFormSubmit(
    form,
    async ({amount}) => {
      await sendPurchase({type, tableId: info.id, amount, requestId});
      onPurchased();
    },
    showErrorToast,
  );
  const submitRequest = form.handleSubmit(({amount}) => requestChips.mutate(amount));
  const amount = amountSchema.safeParse(useWatch({control: form.control, name: 'amount'})).data;
  const isCovered = wallet.balance >= (amount ?? range.min);

  return (
    <View className="gap-2">
      <FormTextField
        control={form.control}
        name="amount"
        label={t('purchase.amount', {min: formatChips(range.min), max: formatChips(range.max)})}
        hint={t(isCovered ? 'purchase.balance' : 'purchase.shortBalance', {
          amount: formatChips(wallet.balance),
        })}
        icon={Coin}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        onValueChange={text => updateLiveTable(info.id, {typedPurchaseAmount: text})}
        className="pb-1"
      />
      <ErrorBanner error={purchase.error ?? requestChips.error} />
      {chipRequest && <ChipRequestBanner request={chipRequest} />}
      <Button
        variant={isCovered ? 'filled' : 'tonal'}
        label={t(`${type}.submit`)}
        requiresConnection
        disabled={disabled || !isCovered}
        loading={purchase.isSubmitting}
        onPress={purchase.submit}
      />
      <Button
        variant={isCovered || chipRequest?.status === 'open' ? 'tonal' : 'filled'}
        label={t('purchase.requestChips')}
        requiresConnection
        disabled={disabled || chipRequest?.status === 'open'}
        loading={requestChips.isPending}
        onPress={submitRequest}
      />
    </View>
  );
}

/** Moves wallet chips to the user's seat, or asks the club for them with one tap. */
export function ChipPurchaseForm(props: ChipPurchaseFormProps) {
  return (
    <WalletState
      clubId={props.table.info.club.id}
      skeleton={<Skeleton className="h-[218px] rounded-card" />}>
      {wallet => <PurchaseFields {...props} wallet={wallet} />}
    </WalletState>
  );
}
