export { ProductsScreen as default } from '@/screens/operator-products/ProductsScreen';
