import '@/polyfills';
import '@/background-tasks';
// Loaded at the start, so that a sign-out also removes the files that an earlier run shared.
import '@/device/share-file';
import '@/start';
