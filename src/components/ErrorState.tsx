import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import {useTranslation} from 'react-i18next';
import {translateError} from '../services/apiError';
import {EmptyState} from './EmptyState';

export function ErrorState({error, onRetry}: {error: unknown; onRetry: () => void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={CloudCross}
      title={t('states.loadFailed')}
      message={translateError(error)}
      action={{label: t('actions.retry'), onPress: onRetry}}
    />
  );
}
