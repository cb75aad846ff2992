export { ProblemsScreen as default } from '@/screens/operator/ProblemsScreen';
