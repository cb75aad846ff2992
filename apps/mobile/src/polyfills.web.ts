// Browsers need no polyfills; this twin keeps expo-crypto out of the web bundle.
export {};
