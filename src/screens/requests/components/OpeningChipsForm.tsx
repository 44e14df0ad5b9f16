import {openingChipsInputSchema} from '@feltside/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import Coin from 'iconsax-react-nativejs/dist/esm/Coin';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Button} from '../../../components/Button';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FormTextField} from '../../../components/FormFields';
import {useFormSubmit} from '../../../hooks/useFormSubmit';

const formSchema = z.object({openingChips: openingChipsInputSchema});

export function OpeningChipsForm({onSubmit}: {onSubmit: (openingChips: number) => Promise<void>}) {
  const {t} = useTranslation('requests');
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {openingChips: ''}});
  const {submit, isSubmitting, error} = useFormSubmit(form, ({openingChips}) =>
    onSubmit(openingChips),
  );
  return (
    <>
      <FormTextField
        control={form.control}
        name="openingChips"
        label={t('join.openingChips')}
        hint={t('join.openingChipsHint')}
        placeholder="0"
        icon={Coin}
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <Button label={t('join.submit')} requiresConnection loading={isSubmitting} onPress={submit} />
    </>
  );
}
