import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { Platform, ScrollView, type ScrollViewProps, type View } from 'react-native';

import { space } from '@/styles/tokens';

/** Taps reach buttons while the keyboard is up, and in browsers the arrow keys can scroll it. */
export const scrollBehaviour = {
  keyboardShouldPersistTaps: 'handled',
  tabIndex: Platform.select({ web: 0 as const }),
} as const;

const Reveal = createContext((_part: View | null) => {});

/** A ref for a part of the page, and a function that scrolls just far enough to show it, top first. */
export function useReveal() {
  const part = useRef<View>(null);
  const reveal = use(Reveal);
  return [part, useCallback(() => reveal(part.current), [reveal])] as const;
}

interface ScrollAreaProps extends ScrollViewProps {
  /** When this changes, the page is to be read from the top again. */
  stage?: string | null;
}

export function ScrollArea({ stage, ...props }: ScrollAreaProps) {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [stage]);

  const reveal = useCallback((part: View | null) => {
    scroller.current?.getNativeScrollRef()?.measureInWindow((_x, areaTop, _width, areaHeight) => {
      part?.measureInWindow((_x, top, _width, height) => {
        const hiddenBelow = Math.max(0, top + height + space.lg - areaTop - areaHeight);
        const shift = Math.min(hiddenBelow, top - space.lg - areaTop);
        if (shift !== 0) scroller.current?.scrollTo({ y: offset.current + shift, animated: false });
      });
    });
  }, []);

  return (
    <Reveal value={reveal}>
      <ScrollView
        ref={scroller}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        {...scrollBehaviour}
        {...props}
      />
    </Reveal>
  );
}
