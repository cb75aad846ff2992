import { styled, View } from '@tamagui/core';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { useOnline } from '@/services/connection';
import { space } from '@/styles/tokens';

import { useColumnStyle } from '../layout/Column';
import { scrollBehaviour } from '../layout/ScrollArea';

/** Keeps the last row clear of a floating pill. */
const END_SPACE = 88;

const Gap = styled(View, { height: space.sm });
const Separator = () => <Gap />;

export interface CardListProps<Item> extends Omit<FlatListProps<Item>, 'renderItem' | 'onRefresh'> {
  ref?: Ref<FlatList<Item>>;
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactNode;
  empty?: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list of cards in the screen's column. Rows are keyed by `id`, or by `keyExtractor`. */
export function CardList<Item>({ renderItem, header, empty, onRefresh, ...list }: CardListProps<Item>) {
  const column = useColumnStyle();
  // Only a pull shows the wheel: a refetch in the background would make the list jump.
  const [pulled, setPulled] = useState(false);
  // Offline, the read waits for a signal, and the wheel would turn until then.
  const online = useOnline();

  function refresh() {
    setPulled(true);
    void onRefresh?.().finally(() => setPulled(false));
  }

  return (
    <FlatList
      {...scrollBehaviour}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        header ? (
          <View gap="$md" paddingBottom="$md">
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={empty}
      contentContainerStyle={[column, { flexGrow: 1, paddingTop: space.lg, paddingBottom: END_SPACE }]}
      windowSize={7}
      refreshing={pulled && online}
      onRefresh={onRefresh && refresh}
      {...list}
    />
  );
}
