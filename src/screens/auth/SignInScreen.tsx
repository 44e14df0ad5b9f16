import {useState} from 'react';
import {View} from 'react-native';
import {BackButton} from '../../components/BackButton';
import {BrandMark} from '../../components/BrandMark';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {usePlatform} from '../../platform/PlatformContext';
import {CodeForm} from './components/CodeForm';
import {EmailForm} from './components/EmailForm';
import {FeltIllustration} from './components/FeltIllustration';

export function SignInScreen() {
  const {SignInAccessory} = usePlatform();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(sentToEmail: string) {
    setEmail(sentToEmail);
    setIsCodeSent(true);
  }

  function showEmailStep() {
    setIsCodeSent(false);
  }

  useHardwareBack(isCodeSent, showEmailStep);

  return (
    <Screen>
      {isCodeSent ? (
        <>
          <BackButton onPress={showEmailStep} />
          <CodeForm email={email} />
        </>
      ) : (
        <>
          <View className="flex-row items-center gap-2.5">
            <BrandMark size={40} />
            <Text variant="heading">Feltside</Text>
          </View>
          <FeltIllustration />
          <EmailForm defaultEmail={email} onCodeSent={showCodeStep} />
        </>
      )}
      {SignInAccessory && <SignInAccessory pendingEmail={isCodeSent ? email : null} />}
    </Screen>
  );
}
