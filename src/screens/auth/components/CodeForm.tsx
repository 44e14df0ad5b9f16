import {accountRoutes, signInCodeSchema} from '@feltside/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FormTextField} from '../../../components/FormFields';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {useSendSignInCode, useSignIn} from '../../../hooks/useAccount';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {FONT_STYLES} from '../../../theme/fonts';

const codeFormSchema = accountRoutes.signIn.body.pick({code: true});

export function CodeForm({email}: {email: string}) {
  const {t} = useTranslation('auth');
  const signIn = useSignIn();
  const sendCode = useSendSignInCode();
  const form = useForm({resolver: zodResolver(codeFormSchema), defaultValues: {code: ''}});
  const {submit, isSubmitting} = useFormSubmit(form, ({code}) => signIn.mutateAsync({email, code}));

  function submitIfComplete(code: string) {
    if (signInCodeSchema.safeParse(code).success) {
      submit();
    }
  }

  function resendCode() {
    signIn.reset();
    sendCode.mutate(email, {
      onSuccess: () => {
        form.reset();
        showToast({message: t('code.resent'), tone: 'success'});
      },
    });
  }

  return (
    <>
      <View className="gap-2 pt-4">
        <Text role="heading" variant="display">
          {t('code.title')}
        </Text>
        <Text color="soft">{t('code.message', {email})}</Text>
      </View>
      <FormTextField
        control={form.control}
        name="code"
        label={t('code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        onValueChange={submitIfComplete}
        onSubmitEditing={submit}
      />
      <ErrorBanner error={signIn.error ?? sendCode.error} />
      <View className="gap-2">
        <Button
          label={t('code.submit')}
          loading={isSubmitting}
          requiresConnection
          onPress={submit}
        />
        <Button
          label={t('code.resend')}
          variant="text"
          loading={sendCode.isPending}
          requiresConnection
          onPress={resendCode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    ...FONT_STYLES.semibold,
    fontSize: 28,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
