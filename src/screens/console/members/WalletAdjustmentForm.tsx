import {
  ADJUSTMENT_KINDS,
  chipInputSchema,
  walletAdjustmentSchema,
  type Member,
} from '@feltside/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import Coin from 'iconsax-react-nativejs/dist/esm/Coin';
import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {FormChipGroup, FormTextField} from '../../../components/FormFields';
import {showToast} from '../../../components/Toast';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useAdjustWallet} from '../../../hooks/useMembers';
import {formatChips} from '../../../utils/chips';
import {SubmitSection} from '../components/SubmitSection';

const adjustmentFormSchema = walletAdjustmentSchema
  .omit({requestId: true})
  .extend({amount: chipInputSchema});

export function WalletAdjustmentForm({clubId, member}: {clubId: string; member: Member}) {
  const {t} = useTranslation('console');
  const adjustWallet = useAdjustWallet({clubId, userId: member.id});
  const form = useForm({
    resolver: zodResolver(adjustmentFormSchema),
    defaultValues: {kind: 'credit' as const, amount: '', note: ''},
  });
  const {control} = form;
  const kind = useWatch({control, name: 'kind'});
  useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async values => {
    const entry = await adjustWallet.mutateAsync(values);
    const balance = formatChips(entry.balanceAfter);
    showToast({
      tone: 'success',
      message: t('member.adjusted', {name: member.displayName, balance}),
    });
    Keyboard.dismiss();
  });

  // A reset inside the submit handler would leave the form marked as submitted.
  useEffect(() => {
    if (adjustWallet.isSuccess) {
      form.reset();
    }
  }, [form, adjustWallet.isSuccess]);

  return (
    <>
      <FormChipGroup
        control={control}
        name="kind"
        label={t('member.adjustWallet')}
        options={ADJUSTMENT_KINDS.map(value => ({value, label: t(`member.kinds.${value}`)}))}
      />
      <FormTextField
        control={control}
        name="amount"
        label={t('member.amount')}
        icon={Coin}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="note"
        label={t('member.note')}
        hint={t('member.noteHint')}
      />
      <SubmitSection label={t(`member.submit.${kind}`)} submission={submission} />
    </>
  );
}
