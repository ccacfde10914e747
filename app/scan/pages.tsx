export { PagesScreen as default } from '@/components/pages/PagesScreen';
