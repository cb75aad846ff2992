import type { ReactNode } from 'react';

import { Button } from '../button/Button';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

const NOT_FOUND = 404;

export interface Failure {
  message: string;
  status?: number;
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Failure | null; isPaused: boolean; refetch: () => unknown };
  loading?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or why there is none. Cached data wins over a failed refetch. */
export function QueryView<Data>({ query, loading = <SkeletonRows />, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);

  const { error, isPaused, refetch } = query;
  if (!error && !isPaused) return loading;
  if (error?.status === NOT_FOUND) {
    return (
      <EmptyState icon="search" tone="neutral" title="Not found" message={error.message}>
        <Button href="/" replace>
          Go to the start
        </Button>
      </EmptyState>
    );
  }
  return <ErrorState offline={isPaused} message={error?.message} onRetry={() => refetch()} />;
}
