import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, and uuid needs this much of it.
const runtime: { crypto?: Crypto } = globalThis;
runtime.crypto ??= { getRandomValues } as Crypto;
