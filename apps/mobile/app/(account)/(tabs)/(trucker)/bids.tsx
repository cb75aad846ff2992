export { MyBidsScreen as default } from '@/screens/jobs/MyBidsScreen';
