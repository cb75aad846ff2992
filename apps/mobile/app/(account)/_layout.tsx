export { AccountLayout as default } from '@/components/navigation/AccountLayout';
