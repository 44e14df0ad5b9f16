import type {ChipRequest} from '@feltside/contract';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {useTranslation} from 'react-i18next';
import {formatChips} from '../utils/chips';
import {Banner} from './Banner';

const APPEARANCES = {
  open: {tone: 'info', icon: Clock},
  approved: {tone: 'success', icon: TickCircle},
  rejected: {tone: 'warning', icon: CloseCircle},
} as const;

export function ChipRequestBanner({request}: {request: ChipRequest}) {
  const {t} = useTranslation('play');
  return (
    <Banner
      {...APPEARANCES[request.status]}
      message={t(`chipRequest.status.${request.status}`, {amount: formatChips(request.amount)})}
    />
  );
}
