export { OperatorOrderScreen as default } from '@/screens/operator/orders/OperatorOrderScreen';
