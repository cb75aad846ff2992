import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Not `isInternetReachable`: the server may be on a local network with no way out.
const follow = (network: NetworkState) => onlineManager.setOnline(network.isConnected !== false);

addNetworkStateListener(follow);
void getNetworkStateAsync().then(follow);

AppState.addEventListener('change', (state) => {
  focusManager.setFocused(state === 'active');
  // A suspended phone misses network changes.
  if (state === 'active') void getNetworkStateAsync().then(follow);
});

export const isOnline = (): boolean => onlineManager.isOnline();

export const onConnectionChange = (listener: (online: boolean) => void) => onlineManager.subscribe(listener);

export const useOnline = (): boolean => useSyncExternalStore(onConnectionChange, isOnline);
