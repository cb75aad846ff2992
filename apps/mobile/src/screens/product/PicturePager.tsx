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

const ARROW = { position: 'absolute', top: '50%', marginTop: -22, backgroundColor: '$card' } as const;

/** Pages that swipe, with arrows for a mouse or a keyboard. */
export function PicturePager({ urls, width, children }: PicturePagerProps) {
  const pages = useRef<ScrollView>(null);
  const [current, setCurrent] = useState(0);
  const turn = (by: number) =>
    pages.current?.scrollTo({ x: ((current + by + urls.length) % urls.length) * width });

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
        <>
          <IconButton
            {...ARROW}
            left="$sm"
            icon="chevron-back"
            label="Previous picture"
            onPress={() => turn(-1)}
          />
          <IconButton
            {...ARROW}
            right="$sm"
            icon="chevron-forward"
            label="Next picture"
            onPress={() => turn(1)}
          />
          <XStack
            position="absolute"
            right="$sm"
            bottom="$sm"
            paddingHorizontal="$sm"
            paddingVertical="$xxs"
            borderRadius="$pill"
            backgroundColor="$ink"
          >
            <Caption role="status" color="$card">
              {current + 1} of {urls.length}
            </Caption>
          </XStack>
        </>
      )}
    </YStack>
  );
}
