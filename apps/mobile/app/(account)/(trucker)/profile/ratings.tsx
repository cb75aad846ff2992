export { RatingsScreen as default } from '@/screens/reviews/RatingsScreen';
