import type {NotificationType, UserNotification} from '@feltside/contract';
import CalendarEdit from 'iconsax-react-nativejs/dist/esm/CalendarEdit';
import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import DirectInbox from 'iconsax-react-nativejs/dist/esm/DirectInbox';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import Play from 'iconsax-react-nativejs/dist/esm/Play';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import Wallet2 from 'iconsax-react-nativejs/dist/esm/Wallet2';
import type {Glyph} from '../../components/Icon';

const ICONS_BY_KIND: Record<UserNotification['kind'], Glyph> = {
  start: Play,
  assignment: Ticket,
  change: InfoCircle,
  turn: Timer1,
  request: DirectInbox,
};

const ICONS_BY_TYPE: Partial<Record<NotificationType, Glyph>> = {
  chips_approved: Wallet2,
  wallet_credited: Wallet2,
  wallet_debited: Wallet2,
  join_approved: TickCircle,
  payment_approved: TickCircle,
  payment_refunded: TickCircle,
  chips_rejected: CloseCircle,
  join_rejected: CloseCircle,
  payment_rejected: CloseCircle,
  event_changed: CalendarEdit,
  event_cancelled: CalendarRemove,
  booking_cancelled: CalendarRemove,
  tournament_cancelled: CalendarRemove,
  tournament_finished: Cup,
  tournament_prize: Cup,
};

export function getNotificationIcon({kind, payload}: UserNotification): Glyph {
  return ICONS_BY_TYPE[payload.type] ?? ICONS_BY_KIND[kind];
}
