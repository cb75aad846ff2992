export { EditProductScreen as default } from '@/screens/operator-products/EditProductScreen';
