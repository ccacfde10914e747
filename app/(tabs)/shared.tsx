export { SharedScreen as default } from '@/components/shared/SharedScreen';
