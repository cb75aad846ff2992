export { DeletionsScreen as default } from '@/screens/privacy/queue/DeletionsScreen';
