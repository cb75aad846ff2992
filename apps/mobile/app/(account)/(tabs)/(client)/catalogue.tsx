export { CatalogueScreen as default } from '@/screens/catalogue/CatalogueScreen';
