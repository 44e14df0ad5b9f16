import {useNavigation} from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Section} from '../../../components/Section';
import {useSignOut} from '../../../hooks/useAccount';
import {useConfirm} from '../../../hooks/useConfirm';
import {usePublicConfig} from '../../../hooks/usePublicConfig';

export function AccountSection() {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const {termsUrl, privacyUrl} = usePublicConfig().data ?? {};
  const confirm = useConfirm();
  const signOut = useSignOut();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  return (
    <Section title={t('account.title')}>
      <Card padding="rows">
        {!!termsUrl && (
          <ListRow
            title={t('account.terms')}
            icon={DocumentText}
            onPress={() => Linking.openURL(termsUrl)}
          />
        )}
        {!!privacyUrl && (
          <ListRow
            title={t('account.privacy')}
            icon={ShieldTick}
            onPress={() => Linking.openURL(privacyUrl)}
          />
        )}
        <ListRow
          title={t('signOut.action')}
          icon={Logout}
          disabled={signOut.isPending}
          onPress={confirmSignOut}
        />
        <ListRow
          title={t('deletion.title')}
          icon={Trash}
          destructive
          requiresConnection
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Section>
  );
}
