import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

export interface Failure {
  message: string;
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
  return <ErrorState offline={isPaused} message={error?.message} onRetry={() => refetch()} />;
}
