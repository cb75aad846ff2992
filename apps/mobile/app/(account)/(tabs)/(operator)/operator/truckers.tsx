export { TruckersScreen as default } from '@/screens/operator/TruckersScreen';
