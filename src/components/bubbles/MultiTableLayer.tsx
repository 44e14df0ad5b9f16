import {useAutoSwitch} from '../../hooks/useAutoSwitch';
import {useKeepScreenAwake} from '../../hooks/useKeepScreenAwake';
import {useResumeTable} from '../../hooks/useResumeTable';
import {useTournamentSeats} from '../../hooks/useTournamentSeats';
import {BubbleOverlay} from './BubbleOverlay';
import {TurnAlerts} from './TurnAlerts';

/** Everything that follows the user's seats on every screen. It needs the navigation container. */
export function MultiTableLayer() {
  useResumeTable();
  useAutoSwitch();
  useTournamentSeats();
  useKeepScreenAwake();
  return (
    <>
      <TurnAlerts />
      <BubbleOverlay />
    </>
  );
}
