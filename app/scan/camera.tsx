export { CameraScreen as default } from '@/components/camera/CameraScreen';
