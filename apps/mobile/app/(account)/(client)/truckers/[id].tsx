export { TruckerScreen as default } from '@/screens/reviews/TruckerScreen';
