import i18next from 'i18next';
import {Linking} from 'react-native';
import {showToast} from './Toast';

/** Opens the dialler. A device without one, such as a tablet, is shown the number. */
export function callPhone(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() =>
    showToast({message: i18next.t('clubs:callFailed', {phone})}),
  );
}
