import NetInfo from '@react-native-community/netinfo';
import {focusManager, notifyManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {hasFailingQueries, invalidateResources, queryClient} from '../services/queryClient';
import {connectSocket, disconnectSocket, getSocket, verifySocket} from '../services/socket';
import {useConnectionStore} from '../store/connection';
import {useSessionStore} from '../store/session';
import {startTableSync} from '../store/tableSync';
import {useUserRefresh} from './useAccount';

function watchNetwork(): () => void {
  return NetInfo.addEventListener(({isConnected}) => {
    const isOnline = isConnected !== false;
    if (isOnline !== useConnectionStore.getState().isOnline) {
      useConnectionStore.setState({isOnline});
      onlineManager.setOnline(isOnline);
      verifySocket();
    }
  });
}

function watchForeground(): () => void {
  const subscription = AppState.addEventListener('change', status => {
    focusManager.setFocused(status === 'active');
    if (status === 'active') {
      verifySocket();
    }
  });
  return () => subscription.remove();
}

function watchQueryFailures(): () => void {
  // The cache also emits during renders, so `batchCalls` defers the store update.
  return queryClient
    .getQueryCache()
    .subscribe(
      notifyManager.batchCalls(() =>
        useConnectionStore.setState({isServerSlow: hasFailingQueries()}),
      ),
    );
}

function handleConnect(): void {
  useConnectionStore.setState({isSocketConnected: true, isServerUnreachable: false});
  // No `resource:changed` event arrives while the socket is down.
  void queryClient.invalidateQueries();
}

function handleConnectError(): void {
  useConnectionStore.setState({isServerUnreachable: true});
}

function handleDisconnect(): void {
  useConnectionStore.setState({isSocketConnected: false});
}

function openConnection(): () => void {
  const socket = getSocket()
    .on('connect', handleConnect)
    .on('connect_error', handleConnectError)
    .on('disconnect', handleDisconnect)
    .on('resource:changed', invalidateResources);
  connectSocket();
  return () => {
    disconnectSocket();
    socket
      .off('connect', handleConnect)
      .off('connect_error', handleConnectError)
      .off('disconnect', handleDisconnect)
      .off('resource:changed', invalidateResources);
    useConnectionStore.setState({isServerUnreachable: false});
  };
}

/** Keeps the socket open while a player is signed in, and queries and tables up to date. */
export function useServerSync(): void {
  const playerToken = useSessionStore(state => (state.user?.profile ? state.token : null));
  useEffect(watchNetwork, []);
  useEffect(watchForeground, []);
  useEffect(watchQueryFailures, []);
  useEffect(startTableSync, []);
  useEffect(() => (playerToken ? openConnection() : undefined), [playerToken]);
  useUserRefresh();
}
