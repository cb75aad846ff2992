import type { Notification } from '@brickbid/domain/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import { api } from './api';
import { onSocketEvent } from './socket';

interface PushGateway {
  /** Makes this device the signed-in account's. */
  register(token: string): Promise<void>;
  /** Returns the function that stops listening. */
  onMessage(handler: (notification: Notification) => void): () => void;
}

/** With no push vendor, messages come over the socket while the app is open. */
export const pushGateway: PushGateway = {
  register: (token) => api.post('/me/devices', { token, platform: Platform.OS }),
  onMessage: (handler) => onSocketEvent('notification', handler),
};

const TOKEN_KEY = 'device-token';

async function registerDevice(): Promise<void> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? uuid();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  await pushGateway.register(token);
}

/** Registers once the server is within reach, trying at each connection until that has worked. */
export function useDeviceRegistration(): void {
  useEffect(() => {
    const stop = onSocketEvent('ready', () => void registerDevice().then(stop, () => {}));
    return stop;
  }, []);
}
