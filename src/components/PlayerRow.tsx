import type {UserReference} from '@feltside/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from './Avatar';
import {ListRow} from './ListRow';

interface PlayerRowProps {
  player: UserReference;
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function PlayerRow({player, ...rowProps}: PlayerRowProps) {
  const {t} = useTranslation('console');
  const name = player.displayName || t('deletedPlayer');
  return (
    <ListRow
      {...rowProps}
      title={name}
      leading={<Avatar name={name} photoUrl={player.photoUrl} size={44} />}
    />
  );
}
