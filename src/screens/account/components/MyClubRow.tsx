import type {Wallet} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ClubLogo} from '../../../components/ClubLogo';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';

/** A membership, which opens a sheet of its actions. */
export function MyClubRow({wallet}: {wallet: Wallet}) {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const {club, role} = wallet;
  const roleName = t(`clubs.roles.${role}`);
  return (
    <>
      <ListRow
        title={club.name}
        subtitle={roleName}
        leading={<ClubLogo logoUrl={club.logoUrl} size={40} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={club.name}
        subtitle={roleName}>
        <View>
          {role === 'manager' && (
            <ListRow
              title={t('clubs.manage')}
              icon={Setting2}
              onPress={() => navigation.navigate('Console', {clubId: club.id})}
            />
          )}
          <ListRow
            title={t('clubs.view')}
            icon={Shop}
            onPress={() => navigation.navigate('Club', {clubId: club.id})}
          />
        </View>
      </Sheet>
    </>
  );
}
