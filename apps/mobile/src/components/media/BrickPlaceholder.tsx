import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/styles/tokens';

/** Three courses in stretcher bond. */
const BRICKS = ['whole', 'whole', 'half', 'whole', 'half', 'whole', 'whole'] as const;

/** Made of the platform's plain views, since a list may draw one in every row. */
export const BrickPlaceholder = memo(function BrickPlaceholder() {
  return (
    <View style={styles.wall}>
      {BRICKS.map((brick, place) => (
        <View key={place} style={[styles.brick, styles[brick]]} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  wall: {
    width: '56%',
    maxWidth: 120,
    aspectRatio: 1.5,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'space-between',
    opacity: 0.4,
  },
  brick: { height: '28%', borderRadius: 2, backgroundColor: colors.outline },
  whole: { width: '48%' },
  half: { width: '22%' },
});
