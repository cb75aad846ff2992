export { SetupScreen as default } from '@/screens/account/SetupScreen';
