import type { ReactNode } from 'react';
import { ErrorState } from './EmptyState';
import { SkeletonList } from './Skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Loaded data stays on screen when a later refetch fails. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? <ErrorState onRetry={query.refetch} /> : skeleton;
}
