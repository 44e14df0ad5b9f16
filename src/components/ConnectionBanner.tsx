import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import {useTranslation} from 'react-i18next';
import {reconnectSocket} from '../services/socket';
import {useConnectionStore} from '../store/connection';
import {Banner} from './Banner';

export function ConnectionBanner() {
  const {t} = useTranslation();
  const isOnline = useConnectionStore(state => state.isOnline);
  const isServerUnreachable = useConnectionStore(state => state.isServerUnreachable);
  if (isOnline && !isServerUnreachable) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={CloudCross}
      message={t(isOnline ? 'connection.unreachable' : 'connection.offline')}
      action={isOnline ? {label: t('actions.retry'), onPress: reconnectSocket} : undefined}
      className="z-10 mx-5 mt-3"
    />
  );
}
