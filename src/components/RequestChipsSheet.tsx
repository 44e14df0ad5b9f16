import {chipInputSchema} from '@feltside/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import Coin from 'iconsax-react-nativejs/dist/esm/Coin';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useFormSubmit} from '../hooks/useFormSubmit';
import {useRequestChips, useWallet} from '../hooks/useWallets';
import {formatChips} from '../utils/chips';
import {Button} from './Button';
import {ChipRequestBanner} from './ChipRequestBanner';
import {ErrorBanner} from './ErrorBanner';
import {FormTextField} from './FormFields';
import {Sheet} from './Sheet';
import {showToast} from './Toast';

const chipRequestFormSchema = z.object({amount: chipInputSchema});

interface RequestChipsSheetProps {
  clubId: string;
  defaultAmount?: number;
  visible: boolean;
  onClose: () => void;
}

function ChipRequestForm({
  clubId,
  defaultAmount,
  onClose,
}: Omit<RequestChipsSheetProps, 'visible'>) {
  const {t} = useTranslation('play');
  const requestChips = useRequestChips(clubId);
  const form = useForm({
    resolver: zodResolver(chipRequestFormSchema),
    defaultValues: {amount: defaultAmount === undefined ? '' : formatChips(defaultAmount)},
  });
  const {submit, isSubmitting, error} = useFormSubmit(form, async ({amount}) => {
    await requestChips.mutateAsync(amount);
    showToast({tone: 'success', message: t('chipRequest.sent')});
    onClose();
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="amount"
        label={t('chipRequest.amount')}
        hint={t('chipRequest.hint')}
        icon={Coin}
        inputMode="numeric"
        selectTextOnFocus
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <Button
        label={t('chipRequest.submit')}
        requiresConnection
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}

/** Asks a club for chips. A club takes one open request at a time, so that one replaces the form. */
export function RequestChipsSheet({visible, ...formProps}: RequestChipsSheetProps) {
  const {t} = useTranslation(['play', 'common']);
  const wallet = useWallet(formProps.clubId).data;
  const request = wallet?.latestChipRequest;
  const subtitle = wallet
    ? t('chipRequest.subtitle', {club: wallet.club.name, balance: formatChips(wallet.balance)})
    : undefined;

  return (
    <Sheet
      visible={visible}
      onClose={formProps.onClose}
      title={t('chipRequest.title')}
      subtitle={subtitle}>
      {request?.status === 'open' ? (
        <>
          <ChipRequestBanner request={request} />
          <Button variant="tonal" label={t('common:actions.done')} onPress={formProps.onClose} />
        </>
      ) : (
        <ChipRequestForm {...formProps} />
      )}
    </Sheet>
  );
}
