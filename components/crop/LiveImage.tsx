import { Canvas, FilterMode, Group, Image, MipmapMode } from '@shopify/react-native-skia';

import type { LiveImageProps } from './liveImageProps';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

/** An image through a matrix that changes on the UI thread. */
export function LiveImage({ image, size, matrix, clip }: LiveImageProps) {
  return (
    <Canvas style={size} colorSpace="srgb">
      <Group clip={clip}>
        <Group matrix={matrix}>
          <Image image={image} width={image.width()} height={image.height()} fit="fill" sampling={SAMPLING} />
        </Group>
      </Group>
    </Canvas>
  );
}
