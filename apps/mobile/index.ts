import '@/polyfills';
// Defines the location task, which a phone may wake with no screen.
import '@/services/location-sharing';
import 'expo-router/entry';
import '@/first-load';
