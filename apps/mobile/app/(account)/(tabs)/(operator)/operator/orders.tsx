export { OperatorOrdersScreen as default } from '@/screens/operator/orders/OperatorOrdersScreen';
