export { JobBoardScreen as default } from '@/screens/jobs/JobBoardScreen';
