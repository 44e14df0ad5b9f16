import {APP_PATHS, buildPath, inviteInputSchema} from '@feltside/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useFormSubmit} from '../hooks/useFormSubmit';
import {fetchInvitation} from '../services/invites';
import {openLink} from '../store/links';
import {Button} from './Button';
import {ErrorBanner} from './ErrorBanner';
import {FormTextField} from './FormFields';
import {Sheet} from './Sheet';

const inviteFormSchema = z.object({code: inviteInputSchema});

function InviteCodeForm({onAccepted}: {onAccepted: () => void}) {
  const {t} = useTranslation('invites');
  const form = useForm({resolver: zodResolver(inviteFormSchema), defaultValues: {code: ''}});
  const {submit, isSubmitting, error} = useFormSubmit(form, async ({code}) => {
    // A mistyped code is refused here, where it can still be corrected.
    await fetchInvitation(code);
    onAccepted();
    openLink(buildPath(APP_PATHS.invite, {code}));
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label={t('enter.label')}
        hint={t('enter.hint')}
        placeholder="ABCD-2345-EFGH"
        icon={Ticket}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <Button label={t('enter.submit')} loading={isSubmitting} onPress={submit} />
    </>
  );
}

/** "Have an invite?", with the sheet that takes a code or a pasted message. */
export function EnterInviteButton({label}: {label?: string}) {
  const {t} = useTranslation('invites');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet() {
    setIsSheetVisible(false);
  }

  return (
    <>
      <Button
        label={label ?? t('enter.action')}
        icon={Ticket}
        variant="outline"
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet visible={isSheetVisible} onClose={closeSheet} title={t('enter.title')}>
        <InviteCodeForm onAccepted={closeSheet} />
      </Sheet>
    </>
  );
}
