export { ScanStack as default } from '@/components/scan/ScanStack';
