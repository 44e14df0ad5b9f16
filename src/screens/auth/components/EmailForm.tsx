import {accountRoutes} from '@feltside/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FormTextField} from '../../../components/FormFields';
import {Text} from '../../../components/Text';
import {useSendSignInCode} from '../../../hooks/useAccount';
import {useFormSubmit} from '../../../hooks/useFormSubmit';

const emailFormSchema = accountRoutes.sendCode.body.pick({email: true});

export function EmailForm({defaultEmail}: {defaultEmail: string}) {
  const {t} = useTranslation('auth');
  const sendCode = useSendSignInCode();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: {email: defaultEmail},
  });
  const {submit, isSubmitting, error} = useFormSubmit(form, ({email}) =>
    sendCode.mutateAsync(email),
  );

  return (
    <>
      <View className="gap-2">
        <Text role="heading" variant="display">
          {t('email.title')}
        </Text>
        <Text color="soft">{t('email.message')}</Text>
      </View>
      <FormTextField
        control={form.control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        icon={Sms}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <Button
        label={t('email.submit')}
        loading={isSubmitting}
        requiresConnection
        onPress={submit}
      />
    </>
  );
}
