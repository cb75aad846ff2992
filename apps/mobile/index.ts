import '@/polyfills';
import '@/background-tasks';
import 'expo-router/entry';
import '@/first-load';
