import {useState} from 'react';
import {View} from 'react-native';
import {BackButton} from '../../components/BackButton';
import {BrandMark} from '../../components/BrandMark';
import {EnterInviteButton} from '../../components/EnterInviteButton';
import {OpenInAppBar} from '../../components/OpenInAppBar';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {usePlatform} from '../../platform/PlatformContext';
import {selectPendingInviteCode, useLinkStore} from '../../store/links';
import {clearSentCode, useSentCodeStore} from '../../store/sentCode';
import {CodeForm} from './components/CodeForm';
import {EmailForm} from './components/EmailForm';
import {FeltIllustration} from './components/FeltIllustration';
import {PendingInvite} from './components/PendingInvite';

export function SignInScreen() {
  const {SignInAccessory} = usePlatform();
  const inviteCode = useLinkStore(selectPendingInviteCode);
  const pendingEmail = useSentCodeStore(state => state.email);
  const [previousEmail, setPreviousEmail] = useState('');

  function showEmailStep() {
    setPreviousEmail(pendingEmail ?? '');
    clearSentCode();
  }

  useHardwareBack(pendingEmail !== null, showEmailStep);

  return (
    <Screen>
      {pendingEmail !== null ? (
        <>
          <BackButton onPress={showEmailStep} />
          <CodeForm email={pendingEmail} />
        </>
      ) : (
        <>
          <OpenInAppBar />
          <View className="flex-row items-center gap-2.5">
            <BrandMark size={40} />
            <Text variant="heading">Feltside</Text>
          </View>
          {inviteCode === null ? <FeltIllustration /> : <PendingInvite code={inviteCode} />}
          <EmailForm defaultEmail={previousEmail} />
          <EnterInviteButton />
        </>
      )}
      {SignInAccessory && <SignInAccessory pendingEmail={pendingEmail} />}
    </Screen>
  );
}
