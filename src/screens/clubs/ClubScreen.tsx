import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';

export function ClubScreen() {
  const {t} = useTranslation('clubs');
  return <Screen title={t('title')} />;
}
