export { HomeTabs as default } from '@/components/shell/HomeTabs';
