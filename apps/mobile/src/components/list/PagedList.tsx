import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { YStack } from '@tamagui/stacks';
import { useMemo } from 'react';

import { Button } from '../button/Button';
import { Notice } from '../feedback/Notice';
import { QueryView, type Failure } from '../feedback/QueryView';
import { CardList, type CardListProps } from './CardList';

interface PagedListProps<Item> extends Omit<CardListProps<Item>, 'data' | 'onRefresh'> {
  query: UseInfiniteQueryResult<{ pages: { items: Item[] }[] }, Failure>;
}

export function PagedList<Item>({ query, empty, ...list }: PagedListProps<Item>) {
  const { data, hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const loadMore = () => void query.fetchNextPage();

  return (
    <CardList
      data={items}
      empty={<QueryView query={query}>{() => empty}</QueryView>}
      onRefresh={query.refetch}
      onEndReached={hasNextPage && !isFetching && !isFetchNextPageError ? loadMore : undefined}
      ListFooterComponent={
        hasNextPage ? (
          <YStack gap="$sm" paddingTop="$md">
            {isFetchNextPageError && <Notice tone="danger">{query.error.message}</Notice>}
            <Button variant="quiet" loading={isFetchingNextPage} onPress={loadMore}>
              Show more
            </Button>
          </YStack>
        ) : null
      }
      {...list}
    />
  );
}
