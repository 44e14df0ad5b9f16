import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';

export function InviteScreen() {
  const {t} = useTranslation('invites');
  return <Screen title={t('title')} />;
}
