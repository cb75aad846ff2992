import type { Product } from '@brickbid/domain/contract';
import { formatSize } from '@brickbid/domain/product-facts';
import { YStack } from '@tamagui/stacks';
import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { SearchField } from '@/components/input/SearchField';
import { scrollBehaviour } from '@/components/layout/ScrollArea';
import { ListRow } from '@/components/list/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import { AvailabilityTag } from '@/components/product/AvailabilityTag';
import { FACTS } from '@/components/product/facts';
import { ProductPicture } from '@/components/product/ProductPicture';
import { Price } from '@/components/text/Text';
import { useCatalogue } from '@/services/catalogue';
import { useMarket } from '@/services/market';
import { size } from '@/styles/tokens';
import { searchProducts } from '../catalogue/search';
import { useResultList } from '../catalogue/useResultList';

const LIST_HEIGHT = 420;

interface ProductPickerProps {
  title: string;
  excludedIds: string[];
  onPick: (product: Product) => void;
  onClose: () => void;
}

export function ProductPicker({ title, excludedIds, onPick, onClose }: ProductPickerProps) {
  const market = useMarket();
  const catalogue = useCatalogue();
  const [search, setSearch] = useState('');
  const { data: products, complete } = catalogue;
  const matches = useMemo(
    () => searchProducts(products ?? [], search).filter(({ id }) => !excludedIds.includes(id)),
    [products, search, excludedIds],
  );
  const list = useResultList(search, matches);

  function pick(product: Product) {
    onPick(product);
    onClose();
  }

  return (
    <Sheet open wide scroll={false} title={title} onClose={onClose}>
      <YStack paddingHorizontal="$lg" paddingBottom="$sm">
        <SearchField label="Search for a brick" value={search} onChangeText={setSearch} />
      </YStack>
      <FlatList
        {...scrollBehaviour}
        {...list}
        style={{ height: LIST_HEIGHT }}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={formatSize(item)}
            leading={<ProductPicture url={item.image_urls[0]} size={size.target} />}
            trailing={<Price>{FACTS.unitPrice.text(item, market)}</Price>}
            chevron={false}
            onPress={() => pick(item)}
          >
            <AvailabilityTag product={item} />
          </ListRow>
        )}
        ListEmptyComponent={
          <QueryView query={{ ...catalogue, data: complete ? matches : undefined }}>
            {() => <EmptyState icon="search" title="No other bricks match" />}
          </QueryView>
        }
      />
    </Sheet>
  );
}
