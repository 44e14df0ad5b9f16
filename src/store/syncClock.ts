import {getSocket} from '../services/socket';
import {getServerTime, useTablesStore} from './tables';

/** A smaller difference is network jitter, which would make countdowns stutter. */
const CLOCK_TOLERANCE_MS = 250;
const SUSPECTED_DELAY_MS = 1000;

function applyServerTime(serverTime: number): void {
  if (Math.abs(serverTime - getServerTime()) > CLOCK_TOLERANCE_MS) {
    useTablesStore.setState({clockOffsetMs: serverTime - Date.now()});
  }
}

export function syncClock(serverTime: number): void {
  // A delayed message would add its delay to every countdown, so a fresh sample replaces it.
  if (getServerTime() - serverTime > SUSPECTED_DELAY_MS) {
    getSocket()
      .emitWithAck('connection:check')
      .then(reply => applyServerTime(reply.serverTime))
      // The snapshots that follow a reconnection carry the time too.
      .catch(() => {});
  }
  applyServerTime(serverTime);
}
