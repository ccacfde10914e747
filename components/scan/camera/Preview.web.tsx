import { useEffect, useRef, useState } from 'react';

import type { PreviewProps } from '@/lib/device/camera/feed';
import {
  closeStream,
  openStream,
  problemBehind,
  setTorch,
  videoFeed,
  videoSize,
} from '@/lib/device/camera/video';
import { reportError } from '@/lib/features/feedback/notices';

export function Preview({ active, torch, onState, onShape }: PreviewProps) {
  const element = useRef<HTMLVideoElement>(null);
  const [playing, setPlaying] = useState<MediaStream>();

  useEffect(() => {
    const video = element.current;
    if (!active || !video) return;
    let wanted = true;
    const opening = openStream();
    opening
      .then(async (stream) => {
        if (!wanted) return;
        // Unplugged, or its permission taken back.
        stream.getVideoTracks()[0].onended = () => onState({ problem: 'failed' });
        video.srcObject = stream;
        await video.play();
        if (!wanted) return;
        setPlaying(stream);
        onState({ feed: videoFeed(video, stream) });
      })
      .catch((error: Error) => wanted && onState({ problem: problemBehind(error) }));
    return () => {
      wanted = false;
      opening.then(closeStream, () => {});
      onState({});
    };
  }, [active, onState]);

  useEffect(() => {
    if (playing?.active) setTorch(playing, torch).catch(reportError);
  }, [playing, torch]);

  return (
    <video
      ref={element}
      aria-hidden
      muted
      playsInline
      disablePictureInPicture
      onResize={({ currentTarget }) => currentTarget.videoWidth > 0 && onShape(videoSize(currentTarget))}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
