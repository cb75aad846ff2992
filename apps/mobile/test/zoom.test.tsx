import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PictureZoom } from '@/screens/product/PictureZoom';
import { afterGesture, WHOLE } from '@/screens/product/zoom';
import { StyleProvider } from '@/styles/StyleProvider';

jest.mock('@/services/http', () => ({ absoluteUrl: (path) => path }));

const at = (...xs) => xs.map((pageX) => ({ pageX, pageY: 100 }));

test('a pinch magnifies the picture, and the button brings all of it back', async () => {
  render(
    <SafeAreaProvider initialSafeAreaInsets={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <StyleProvider>
        <PictureZoom name="Red" url="/red.jpg" onClose={() => {}} />
      </StyleProvider>
    </SafeAreaProvider>,
  );
  const frame = await screen.findByTestId('zoom-frame');
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390 } } });
  fireEvent(frame, 'responderStart', { nativeEvent: { touches: at(150, 250) } });
  fireEvent(frame, 'responderMove', { nativeEvent: { touches: at(100, 300) } });

  fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeTruthy();
});

test('whatever the fingers do, the picture covers its frame', () => {
  const fingers = fc.array(fc.record({ pageX: fc.nat(400), pageY: fc.nat(800) }), { maxLength: 3 });
  fc.assert(
    fc.property(fc.array(fc.tuple(fingers, fingers)), (moves) => {
      const { scale, x, y } = moves.reduce(
        (zoom, [from, to]) => afterGesture(zoom, from, to, { width: 390, height: 300 }),
        WHOLE,
      );
      expect(scale).toBeLessThanOrEqual(4);
      expect(Math.max(Math.abs(x), Math.abs(y))).toBeLessThanOrEqual((scale - 1) / 2);
    }),
    { seed: 3 },
  );
});
