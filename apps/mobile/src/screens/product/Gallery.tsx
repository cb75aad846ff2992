import type { Product } from '@brickbid/domain/contract';
import { View } from '@tamagui/core';
import { memo, useState } from 'react';
import { Tappable } from '@/components/button/Tappable';
import { Icon } from '@/components/icon/Icon';
import { BrickPlaceholder } from '@/components/media/BrickPlaceholder';
import { ProductPicture } from '@/components/product/ProductPicture';
import { Caption } from '@/components/text/Text';
import { PicturePager } from './PicturePager';
import { PictureZoom } from './PictureZoom';

const ASPECT = 4 / 3;

export const Gallery = memo(function Gallery({ product: { name, image_urls } }: { product: Product }) {
  const [width, setWidth] = useState(0);
  const [enlarged, setEnlarged] = useState<string>();

  if (image_urls.length === 0) {
    return (
      <View alignItems="center" gap="$sm" padding="$xl" backgroundColor="$pressed">
        <BrickPlaceholder />
        <Caption>No picture yet</Caption>
      </View>
    );
  }
  return (
    <View
      aspectRatio={ASPECT}
      onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
    >
      {width > 0 && (
        <PicturePager urls={image_urls} width={width}>
          {(url, index) => (
            <Tappable
              aria-label={`Enlarge picture ${index + 1}`}
              outlineOffset={-2}
              onPress={() => setEnlarged(url)}
            >
              <ProductPicture url={url} size={width} height={width / ASPECT} borderRadius={0} />
              <View
                position="absolute"
                top="$sm"
                right="$sm"
                padding={6}
                borderRadius="$pill"
                backgroundColor="$card"
              >
                <Icon name="expand-outline" />
              </View>
            </Tappable>
          )}
        </PicturePager>
      )}
      {enlarged && <PictureZoom name={name} url={enlarged} onClose={() => setEnlarged(undefined)} />}
    </View>
  );
});
