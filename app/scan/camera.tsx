export { CameraScreen as default } from '@/components/scan/camera/CameraScreen';
