import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, and uuid needs this much of it.
globalThis.crypto ??= { getRandomValues } as Crypto;
