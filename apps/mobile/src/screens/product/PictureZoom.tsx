import { View } from '@tamagui/core';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Button } from '@/components/button/Button';
import { scrollBehaviour } from '@/components/layout/ScrollArea';
import { Sheet } from '@/components/overlay/Sheet';
import { ProductPicture } from '@/components/product/ProductPicture';

const MAGNIFICATION = 2.5;

interface PictureZoomProps {
  name: string;
  url: string;
  onClose: () => void;
}

/** The whole picture, which can be magnified and then dragged about. */
export function PictureZoom({ name, url, onClose }: PictureZoomProps) {
  const [width, setWidth] = useState(0);
  const [zoomed, setZoomed] = useState(false);
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const height = Math.min(width, useWindowDimensions().height * 0.55);
  const scale = zoomed ? MAGNIFICATION : 1;
  const margin = (scale - 1) / 2;

  return (
    <Sheet
      open
      wide
      scroll={false}
      title={name}
      onClose={onClose}
      footer={
        <Button variant="outline" icon={zoomed ? 'remove' : 'add'} onPress={() => setZoomed(!zoomed)}>
          {zoomed ? 'Zoom out' : 'Zoom in'}
        </Button>
      }
    >
      <View height={height} flexShrink={1} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <ScrollView
            ref={down}
            onContentSizeChange={() => down.current?.scrollTo({ y: height * margin, animated: false })}
          >
            <ScrollView
              {...scrollBehaviour}
              ref={across}
              horizontal
              onContentSizeChange={() => across.current?.scrollTo({ x: width * margin, animated: false })}
            >
              <ProductPicture
                url={url}
                alt={name}
                fit="contain"
                size={width * scale}
                height={height * scale}
                borderRadius={0}
              />
            </ScrollView>
          </ScrollView>
        )}
      </View>
    </Sheet>
  );
}
