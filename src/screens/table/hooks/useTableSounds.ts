import type {TableEvent} from '@feltside/poker';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {AppState} from 'react-native';
import {usePlatform} from '../../../platform/PlatformContext';
import type {SoundName} from '../../../platform/types';
import {usePreferencesStore} from '../../../store/preferences';
import {onTableEvents} from '../../../store/tableSync';

function getEventSound(event: TableEvent, mySeatIndex: number | undefined): SoundName | null {
  switch (event.type) {
    case 'handStarted':
      return 'deal';
    case 'boardDealt':
    case 'cardsShown':
      return 'flip';
    case 'playerActed':
      return event.action === 'fold' || event.action === 'check' ? event.action : 'chips';
    case 'handEnded': {
      const winners = event.pots.flatMap(pot => pot.winners);
      return winners.some(winner => winner.seatIndex === mySeatIndex) ? 'win' : 'chips';
    }
    default:
      return null;
  }
}

/** Plays what happens at the table while it is in view. A switch or a snapshot plays nothing. */
export function useTableSounds(tableId: string): void {
  const {sounds} = usePlatform();
  useFocusEffect(
    useCallback(
      () =>
        onTableEvents(({info, view, lastEvents}) => {
          const isAudible =
            usePreferencesStore.getState().soundsEnabled && AppState.currentState !== 'background';
          if (info.id === tableId && isAudible) {
            const names = lastEvents.flatMap(
              event => getEventSound(event, view.me?.seatIndex) ?? [],
            );
            new Set(names).forEach(name => sounds.play(name));
          }
        }),
      [tableId, sounds],
    ),
  );
}
