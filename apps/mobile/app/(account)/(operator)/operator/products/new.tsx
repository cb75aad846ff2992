export { NewProductScreen as default } from '@/screens/operator-products/NewProductScreen';
