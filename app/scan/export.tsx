export { ScanExportScreen as default } from '@/components/export/ScanExportScreen';
