import {APP_PATHS} from '@feltside/contract';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import {useTranslation} from 'react-i18next';
import {ApiError, translateError} from '../services/apiError';
import {openLink} from '../store/links';
import {EmptyState} from './EmptyState';

/** A truncated link has a malformed id, which the server reports as invalid input. */
function isNotFound({status, issues}: ApiError): boolean {
  return status === 404 || issues.some(issue => issue.path.endsWith('Id'));
}

/** Offers Retry, unless the server refused the request and would refuse it again. */
export function ErrorState({error, onRetry}: {error: unknown; onRetry: () => void}) {
  const {t} = useTranslation();
  const exitAction = {label: t('actions.discover'), onPress: () => openLink(APP_PATHS.discover)};
  if (error instanceof ApiError && error.status === 403) {
    return (
      <EmptyState
        icon={Lock1}
        title={t('states.forbidden')}
        message={translateError(error)}
        action={exitAction}
      />
    );
  }
  if (error instanceof ApiError && isNotFound(error)) {
    return (
      <EmptyState
        icon={Link21}
        title={t('states.notFound')}
        message={t('states.notFoundHint')}
        action={exitAction}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudCross}
      title={t('states.loadFailed')}
      message={translateError(error)}
      action={{label: t('actions.retry'), onPress: onRetry}}
    />
  );
}
