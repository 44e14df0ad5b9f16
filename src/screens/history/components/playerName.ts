import type {PlayedHand} from '@feltside/contract';
import i18next from 'i18next';
import {formatPlayerName} from '../../../utils/playerNames';

export function getPlayerName(hand: PlayedHand, seatIndex: number): string {
  const player = hand.players.find(candidate => candidate.seatIndex === seatIndex);
  if (player?.isMe) {
    return i18next.t('seat.you', {ns: 'table'});
  }
  return formatPlayerName(player?.name);
}
