export { TextExportScreen as default } from '@/components/export/TextExportScreen';
