export { MarketScreen as default } from '@/screens/operator/market/MarketScreen';
