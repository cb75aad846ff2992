import { XStack, YStack } from '@tamagui/stacks';
import { View } from '@tamagui/core';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from '@/components/button/IconButton';
import { Caption } from '@/components/text/Text';

interface PicturePagerProps {
  urls: string[];
  width: number;
  children: (url: string, index: number) => ReactNode;
}

/** Pages that swipe, with arrows for a mouse or a keyboard. */
export function PicturePager({ urls, width, children }: PicturePagerProps) {
  const pages = useRef<ScrollView>(null);
  const [current, setCurrent] = useState(0);
  // Not animated: the tail of a swipe would cancel the animation, and the press with it.
  const turn = (by: number) =>
    pages.current?.scrollTo({ x: ((current + by + urls.length) % urls.length) * width, animated: false });

  return (
    <YStack>
      <ScrollView
        ref={pages}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {urls.map((url, index) => (
          <View key={index} width={width}>
            {children(url, index)}
          </View>
        ))}
      </ScrollView>
      {urls.length > 1 && (
        <XStack
          position="absolute"
          right="$sm"
          bottom="$sm"
          alignItems="center"
          borderRadius="$pill"
          backgroundColor="$card"
        >
          <IconButton icon="chevron-back" label="Previous picture" onPress={() => turn(-1)} />
          <Caption role="status" color="$ink">
            {current + 1} of {urls.length}
          </Caption>
          <IconButton icon="chevron-forward" label="Next picture" onPress={() => turn(1)} />
        </XStack>
      )}
    </YStack>
  );
}
