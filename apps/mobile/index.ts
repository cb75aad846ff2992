import '@/polyfills';
import 'expo-router/entry';
import '@/first-load';
