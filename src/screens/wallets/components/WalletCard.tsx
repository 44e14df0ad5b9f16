import type {Wallet} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {ClubLogo} from '../../../components/ClubLogo';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {formatChips} from '../../../utils/chips';
import {WalletTotals} from './WalletTotals';

export function WalletCard({wallet}: {wallet: Wallet}) {
  const {t} = useTranslation('wallets');
  const navigation = useNavigation();
  const {club, latestChipRequest} = wallet;
  return (
    <Card onPress={() => navigation.navigate('Wallet', {clubId: club.id})} className="gap-3">
      <View className="flex-row items-center gap-3">
        <ClubLogo logoUrl={club.logoUrl} size={44} />
        <Text variant="subheading" numberOfLines={2} className="flex-1">
          {club.name}
        </Text>
        <Icon icon={ArrowRight2} color="soft" size={18} />
      </View>
      <WalletTotals wallet={wallet} />
      {latestChipRequest?.status === 'open' && (
        <Badge
          tone="violet"
          icon={Clock}
          label={t('requestOpen', {amount: formatChips(latestChipRequest.amount)})}
          className="self-start"
        />
      )}
    </Card>
  );
}
