import { View, type ViewProps } from '@tamagui/core';
import { Image, type ImageContentFit, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BrickPlaceholder } from './BrickPlaceholder';

type PictureProps = ViewProps & {
  source: string | ImageSource | null | undefined;
  /** Empty when the text beside the picture already says what it is. */
  alt: string;
  fit?: ImageContentFit;
};

export function Picture({ source, alt, fit = 'cover', ...frame }: PictureProps) {
  const uri = typeof source === 'string' ? source : source?.uri;
  const [failedUri, setFailedUri] = useState<string>();

  return (
    <View
      overflow="hidden"
      alignItems="center"
      justifyContent="center"
      borderRadius="$control"
      backgroundColor="$page"
      {...frame}
    >
      {uri && uri !== failedUri ? (
        <Image
          source={source}
          alt={alt}
          accessibilityLabel={alt}
          accessible={alt !== ''}
          contentFit={fit}
          recyclingKey={uri}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
        />
      ) : (
        <BrickPlaceholder />
      )}
    </View>
  );
}
