import * as SecureStore from 'expo-secure-store';
import type { SavedSignIn } from '@/stores/session';

const KEY = 'sign-in';
// The location task reads the tokens while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function loadSignIn(): Promise<SavedSignIn | null> {
  return JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null') as SavedSignIn | null;
}

export function saveSignIn(saved: SavedSignIn | null): Promise<void> {
  return saved
    ? SecureStore.setItemAsync(KEY, JSON.stringify(saved), OPTIONS)
    : SecureStore.deleteItemAsync(KEY, OPTIONS);
}

/** A phone has one window, so nothing else changes the sign-in. */
export function watchSignIn(_onChange: () => void): void {}
