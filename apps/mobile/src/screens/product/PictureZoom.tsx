import { useRef, useState } from 'react';
import { Platform, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { Button } from '@/components/button/Button';
import { Sheet } from '@/components/overlay/Sheet';
import { ProductPicture } from '@/components/product/ProductPicture';
import { afterGesture, WHOLE, type Finger, type Zoom } from './zoom';

const MAGNIFIED: Zoom = { ...WHOLE, scale: 2.5 };

const FRAME = { flexShrink: 1, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' } as const;

/** Otherwise a browser takes a pinch or a drag for the whole page. */
const OWN_GESTURES = Platform.select<object>({ web: { touchAction: 'none', userSelect: 'none' } });

interface PictureZoomProps {
  name: string;
  url: string;
  onClose: () => void;
}

/** The whole picture, which a pinch or the button magnifies, and which can then be dragged about. */
export function PictureZoom({ name, url, onClose }: PictureZoomProps) {
  const [width, setWidth] = useState(0);
  const height = Math.min(width, useWindowDimensions().height * 0.55);
  const [zoom, setZoom] = useState(WHOLE);
  const fingers = useRef<Finger[]>([]);
  const isWhole = zoom.scale === 1;

  // Drawn magnified and scaled down from there, so that it stays sharp.
  const transform = [
    { translateX: zoom.x * width },
    { translateY: zoom.y * height },
    { scale: zoom.scale / MAGNIFIED.scale },
  ];

  function track({ nativeEvent }: GestureResponderEvent) {
    fingers.current = nativeEvent.touches.map(({ pageX, pageY }) => ({ pageX, pageY }));
    return fingers.current;
  }

  function follow(event: GestureResponderEvent) {
    const from = fingers.current;
    const to = track(event);
    setZoom((last) => afterGesture(last, from, to, { width, height }));
  }

  return (
    <Sheet
      open
      wide
      scroll={false}
      title={name}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          icon={isWhole ? 'add' : 'remove'}
          onPress={() => setZoom(isWhole ? MAGNIFIED : WHOLE)}
        >
          {isWhole ? 'Zoom in' : 'Zoom out'}
        </Button>
      }
    >
      <View
        testID="zoom-frame"
        style={[FRAME, OWN_GESTURES, { height }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderStart={track}
        onResponderEnd={track}
        onResponderMove={follow}
      >
        {width > 0 && (
          <View style={{ transform, pointerEvents: 'none' }}>
            <ProductPicture
              url={url}
              alt={name}
              fit="contain"
              borderRadius={0}
              size={width * MAGNIFIED.scale}
              height={height * MAGNIFIED.scale}
            />
          </View>
        )}
      </View>
    </Sheet>
  );
}
