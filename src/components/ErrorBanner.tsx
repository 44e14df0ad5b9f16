import {translateError} from '../services/apiError';
import {Banner} from './Banner';

/** Shows why a request failed. Renders nothing while `error` is null. */
export function ErrorBanner({error}: {error: Error | null}) {
  return error && <Banner tone="danger" message={translateError(error)} />;
}
