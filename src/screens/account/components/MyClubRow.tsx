import type {Wallet} from '@feltside/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ClubLogo} from '../../../components/ClubLogo';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {ClubActions} from './ClubActions';

export function MyClubRow({wallet}: {wallet: Wallet}) {
  const {t} = useTranslation('account');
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
        <ClubActions wallet={wallet} />
      </Sheet>
    </>
  );
}
