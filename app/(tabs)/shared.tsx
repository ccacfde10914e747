export { SharedScreen as default } from '@/components/sharing/SharedScreen';
