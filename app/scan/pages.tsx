export { PagesScreen as default } from '@/components/scan/pages/PagesScreen';
