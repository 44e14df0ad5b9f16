import type {TableSummary} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ClubLogo} from '../../../components/ClubLogo';
import {Text} from '../../../components/Text';
import {useWallet} from '../../../hooks/useWallets';
import {formatChips} from '../../../utils/chips';

export function ClubBalanceHeading({club}: Pick<TableSummary, 'club'>) {
  const {t} = useTranslation('play');
  const wallet = useWallet(club.id).data;
  return (
    <View className="flex-row items-center gap-2.5 pt-1">
      <ClubLogo logoUrl={club.logoUrl} size={28} />
      <Text role="heading" variant="subheading" numberOfLines={1} className="flex-1">
        {club.name}
      </Text>
      {wallet && (
        <Text variant="detail" color="soft">
          {t('tables.balance', {balance: formatChips(wallet.balance)})}
        </Text>
      )}
    </View>
  );
}
