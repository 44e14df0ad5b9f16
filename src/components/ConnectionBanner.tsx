import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import {useTranslation} from 'react-i18next';
import {retryFailingQueries} from '../services/queryClient';
import {verifySocket} from '../services/socket';
import {selectConnectionProblem, useConnectionStore} from '../store/connection';
import {Banner} from './Banner';

function retryConnection(): void {
  verifySocket();
  void retryFailingQueries();
}

export function ConnectionBanner() {
  const {t} = useTranslation();
  const problem = useConnectionStore(selectConnectionProblem);
  if (!problem) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={CloudCross}
      message={t(`connection.${problem}`)}
      action={
        problem === 'offline' ? undefined : {label: t('actions.retry'), onPress: retryConnection}
      }
      className="z-10 mx-5 mt-3"
    />
  );
}
