export { ResetCodeScreen as default } from '@/screens/operator/ResetCodeScreen';
