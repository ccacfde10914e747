import { Component, createElement } from 'react';

import { leaveInCache } from './disk';
import { decode, ImageRef, smallSample } from './images';
import { isIos, nativeError, permission, phone } from './phone';

const never = () => new Promise<never>(() => {});
const after = (ms = 0) => new Promise((resolve) => setTimeout(resolve, ms));

export const ExpoCamera = {
  Picture: ImageRef,
  getCameraPermissionsAsync: async () => permission('camera', { ask: false }),
  requestCameraPermissionsAsync: async () => permission('camera', { ask: true }),
};

/** The native view under expo-camera's CameraView. Find it by the test ID `camera`. */
export class NativeCamera extends Component<{ onCameraReady(): void; onMountError(event: object): void }> {
  private ready = false;
  private capturing = false;
  private still?: Uint8Array;

  async componentDidMount() {
    await after();
    if (phone.cameraStart === 'fails')
      this.props.onMountError({ nativeEvent: { message: 'Camera could not be started' } });
    if (phone.cameraStart === 'silent' || (phone.cameraStart === 'fails' && !isIos)) return;
    this.ready = permission('camera', { ask: false }).granted;
    if (this.ready) this.props.onCameraReady();
  }

  componentWillUnmount() {
    this.ready = false;
  }

  getAvailablePictureSizes = async () =>
    isIos ? ['3840x2160', '1920x1080', 'Photo'] : ['4000x3000', '1600x1200'];

  takePictureRef = (options) => this.takePicture(options);

  async takePicture({ pictureRef = false, skipProcessing = false, shutterSound = true }) {
    if (isIos && (!this.ready || this.capturing))
      throw nativeError('ERR_CAMERA_NOT_READY', 'Camera is not ready yet');
    if (!isIos && (!this.ready || (pictureRef && skipProcessing))) return never();
    const bytes = phone.inView(!shutterSound) ?? (this.still ??= smallSample().bytes);
    this.capturing = true;
    await after(phone.captureMs);
    this.capturing = false;
    const picture = new ImageRef(decode(bytes));
    if (pictureRef) return picture;
    const { width, height } = picture;
    picture.release();
    return { uri: leaveInCache('Camera', '.jpg', bytes), width, height, format: 'jpg' };
  }

  render() {
    return createElement('NativeCamera', { testID: 'camera', ...this.props });
  }
}
