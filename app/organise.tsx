export { OrganiseScreen as default } from '@/components/organise/OrganiseScreen';
