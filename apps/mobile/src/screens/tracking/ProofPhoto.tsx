import { View } from '@tamagui/core';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { QueryView } from '@/components/feedback/QueryView';
import { Spinner } from '@/components/feedback/Spinner';
import { useProof } from '@/services/tracking';

const LABEL = 'Proof of delivery';
const FRAME = {
  height: 240,
  justifyContent: 'center',
  overflow: 'hidden',
  borderRadius: '$control',
  backgroundColor: '$page',
} as const;

export function ProofPhoto({ url }: { url: string }) {
  return (
    <QueryView
      query={useProof(url)}
      loading={
        <View {...FRAME}>
          <Spinner label="Loading the photo" />
        </View>
      }
    >
      {(uri) => (
        <View {...FRAME}>
          <Image
            accessible
            source={{ uri }}
            alt={LABEL}
            accessibilityLabel={LABEL}
            cachePolicy="none"
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </QueryView>
  );
}
