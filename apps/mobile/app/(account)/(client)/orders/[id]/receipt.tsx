export { ReceiptScreen as default } from '@/screens/receipt/ReceiptScreen';
