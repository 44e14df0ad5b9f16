import type {Wallet} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipIcon} from '../../../components/ChipIcon';
import {Text} from '../../../components/Text';
import {formatChips} from '../../../utils/chips';

export function WalletTotals({wallet}: {wallet: Wallet}) {
  const {t} = useTranslation('wallets');
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-2">
      <View accessible>
        <Text variant="caption" color="soft">
          {t('balance')}
        </Text>
        <View className="flex-row items-center gap-2">
          <ChipIcon size={24} />
          <Text variant="display" testID="wallet-balance">
            {formatChips(wallet.balance)}
          </Text>
        </View>
      </View>
      {wallet.chipsOnTables > 0 && (
        <View accessible className="rounded-field bg-success/15 px-3.5 py-1.5">
          <Text variant="caption" color="success">
            {t('chipsOnTables')}
          </Text>
          <Text variant="subheading" testID="wallet-table-chips">
            {formatChips(wallet.chipsOnTables)}
          </Text>
        </View>
      )}
    </View>
  );
}
