import type { ComponentProps } from 'react';
import { QueryView } from '../feedback/QueryView';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';

type LoadedScreenProps<Data> = ScreenHeaderProps & ComponentProps<typeof QueryView<Data>>;

/** For a screen whose header or foot needs the data: a plain one stands in while it loads or has failed. */
export function LoadedScreen<Data>({ query, loading, children, ...header }: LoadedScreenProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen {...header}>
      <QueryView query={query} loading={loading}>
        {children}
      </QueryView>
    </Screen>
  );
}
