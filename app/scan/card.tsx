export { NewCardScreen as default } from '@/components/wallet/NewCardScreen';
