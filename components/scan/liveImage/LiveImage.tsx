import { Skia, SkiaPictureView, type ISkiaViewApi } from '@shopify/react-native-skia';
import { useLayoutEffect, useRef } from 'react';
import { startMapper, stopMapper } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { drawPlaced, type LiveImageProps } from './liveDrawing';

declare const SkiaViewApi: ISkiaViewApi;

/**
 * An image whose placement changes on the UI thread. Skia's Canvas would keep the image alive until that
 * thread next collects garbage, which in a batch can be many 48 MB photos later.
 */
export function LiveImage({ image, size, placement }: LiveImageProps) {
  const view = useRef<SkiaPictureView>(null);

  useLayoutEffect(() => {
    if (!view.current) return;
    const { nativeId } = view.current;
    // A worklet can capture a local, but not a global of this thread.
    const views = SkiaViewApi;
    const mapper = startMapper(() => {
      'worklet';
      const recorder = Skia.PictureRecorder();
      drawPlaced(recorder.beginRecording(), image, placement.get());
      const picture = recorder.finishRecordingAsPicture();
      views.setJsiProperty(nativeId, 'picture', picture);
      picture.dispose();
      recorder.dispose();
    }, [placement]);

    return () => {
      stopMapper(mapper);
      scheduleOnUI(() => {
        'worklet';
        views.setJsiProperty(nativeId, 'picture', null);
      });
    };
  }, [image, placement]);

  return <SkiaPictureView ref={view} style={size} />;
}
