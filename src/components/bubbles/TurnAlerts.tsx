import {APP_PATHS, buildPath} from '@feltside/contract';
import {memo, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {useIsDueWithin} from '../../hooks/useCountdown';
import {useIsInBackground} from '../../hooks/useIsInBackground';
import {useSeatedTableIds} from '../../hooks/useLiveTables';
import {usePlatform} from '../../platform/PlatformContext';
import {getTableIdInView} from '../../store/tableInView';
import {listTablesToAct} from '../../store/pendingTurns';
import {usePreferencesStore} from '../../store/preferences';
import {registerPush} from '../../store/pushPermission';
import {getServerTime, useTablesStore, type LiveTable} from '../../store/tables';
import {TURN_WARNING_SECONDS} from '../../utils/seatSummary';

function getTurnKey({info, view: {hand}}: LiveTable): string {
  return `${info.id} ${hand?.number} ${hand?.turn?.number}`;
}

/** Mounted for the length of one turn. */
const TurnAlert = memo(function TurnAlertEffects({table: {info, view}}: {table: LiveTable}) {
  const {t} = useTranslation('bubbles');
  const {sounds, haptics, push} = usePlatform();
  const deadline = view.hand?.turn?.deadline ?? null;
  const isEnding = useIsDueWithin(deadline, TURN_WARNING_SECONDS);
  const isOver = useIsDueWithin(deadline, 0);
  // The deadline also withdraws the notice, since a disconnected app receives no turn-end event.
  const needsNotice = useIsInBackground() && !isOver;
  const tableId = info.id;
  const title = t('spokenStatus.turn');
  const body = t('turnNotice', {table: info.name});

  useEffect(() => {
    if (usePreferencesStore.getState().soundsEnabled) {
      sounds.play(isEnding ? 'turnWarning' : 'turn');
    }
    haptics.trigger(isEnding ? 'warning' : 'impact');
    if (tableId !== getTableIdInView()) {
      AccessibilityInfo.announceForAccessibility(body);
    }
  }, [isEnding, tableId, body, sounds, haptics]);

  useEffect(() => {
    if (!needsNotice || deadline === null) {
      return undefined;
    }
    const link = buildPath(APP_PATHS.table, {tableId});
    const timeoutMs = Math.max(1, deadline - getServerTime());
    return push?.showLocal({id: `turn-${tableId}`, title, body, link, timeoutMs});
  }, [needsNotice, deadline, tableId, title, body, push]);

  return null;
});

function useTurnPageTitle(tableNames: string[]): void {
  const {t} = useTranslation('bubbles');
  const {setPageTitle} = usePlatform();
  const isShown = useIsInBackground() && tableNames.length > 0;
  const title = isShown ? t('pageTitle', {count: tableNames.length, table: tableNames[0]}) : null;
  useEffect(() => setPageTitle?.(title), [title, setPageTitle]);
}

/** Asks for permission on taking a seat, when the player can see what the notices are for. */
function usePushRegistration(): void {
  const {push} = usePlatform();
  const isSeated = useSeatedTableIds().length > 0;
  useEffect(() => {
    if (push && isSeated) {
      void registerPush(push);
    }
  }, [push, isSeated]);
}

/** Signals the user's turns by sound, haptic, notice and page title. It draws nothing. */
export function TurnAlerts() {
  const tablesToAct = useTablesStore(useShallow(listTablesToAct));
  useTurnPageTitle(tablesToAct.map(table => table.info.name));
  usePushRegistration();
  return tablesToAct.map(table => <TurnAlert key={getTurnKey(table)} table={table} />);
}
