import { MAX_COMPARED } from '@brickbid/domain/comparison';
import type { Product } from '@brickbid/domain/contract';
import { formatNumber } from '@brickbid/domain/numbers';
import { XStack, YStack } from '@tamagui/stacks';
import { useFocusEffect } from 'expo-router';
import { memo, useCallback, useDeferredValue, useState } from 'react';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { CardList } from '@/components/list/CardList';
import { Caption } from '@/components/text/Text';
import { useCatalogue } from '@/services/catalogue';
import { useMarket } from '@/services/market';
import { PictureZoom } from '../product/PictureZoom';
import { useMatches, type Filters, type Sort } from './filters';
import { ProductRow } from './ProductRow';
import { SortBar } from './SortBar';
import { useResultList } from './useResultList';
import { useTicking } from './useTicking';

interface CatalogueListProps {
  filters: Filters;
  onClearFilters: () => void;
}

export const CatalogueList = memo(function CatalogueList({ filters, onClearFilters }: CatalogueListProps) {
  const market = useMarket();
  const catalogue = useCatalogue();
  const [sort, setSort] = useState<Sort>('price');
  const [enlarged, setEnlarged] = useState<Product>();
  const { toggle, explanation } = useTicking();
  const order = useDeferredValue(sort);
  const matches = useMatches(catalogue.data, filters, order) ?? [];
  const list = useResultList(JSON.stringify([filters, order]), matches);

  const { refetch } = catalogue;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const renderRow = useCallback(
    (product: Product) => <ProductRow product={product} onTick={toggle} onEnlarge={setEnlarged} />,
    [toggle],
  );

  const header = matches.length > 0 && (
    <>
      <SortBar sort={sort} onChange={setSort} />
      <XStack
        flexWrap="wrap"
        justifyContent="space-between"
        columnGap="$md"
        paddingHorizontal="$xs"
        marginBottom={-4}
      >
        <Caption role="status">
          {catalogue.complete
            ? `${formatNumber(matches.length, market)} ${matches.length === 1 ? 'product' : 'products'}`
            : 'Still loading the rest'}
        </Caption>
        <Caption>Tick up to {MAX_COMPARED} to compare</Caption>
      </XStack>
    </>
  );

  const nothing =
    catalogue.data?.length === 0 ? (
      <EmptyState icon="cube-outline" title="No bricks available yet." message="Check back soon." />
    ) : (
      <EmptyState
        icon="search"
        title="No bricks match"
        message="Try fewer words, another type or a wider price range."
      >
        <Button variant="outline" onPress={onClearFilters}>
          Clear filters
        </Button>
      </EmptyState>
    );

  return (
    <>
      <CardList
        {...list}
        renderItem={renderRow}
        header={header}
        ListFooterComponent={
          <YStack flexGrow={1} paddingTop={matches.length > 0 ? '$sm' : 0}>
            <QueryView query={{ ...catalogue, data: catalogue.complete ? matches : undefined }}>
              {(all) => all.length === 0 && nothing}
            </QueryView>
          </YStack>
        }
        ListFooterComponentStyle={{ flexGrow: 1 }}
        onRefresh={catalogue.refetch}
      />
      {explanation}
      {enlarged?.image_urls[0] && (
        <PictureZoom
          name={enlarged.name}
          url={enlarged.image_urls[0]}
          onClose={() => setEnlarged(undefined)}
        />
      )}
    </>
  );
});
