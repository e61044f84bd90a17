import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from './EmptyState';
import { SkeletonList } from './Skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; isError: boolean };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Retry runs every failed query again, because the reads of one screen fail together. */
export function QueryErrorState(): ReactElement {
  const queryClient = useQueryClient();
  return (
    <ErrorState
      onRetry={() =>
        queryClient.refetchQueries({ predicate: ({ state }) => state.status === 'error' })
      }
    />
  );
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
  return query.isError ? <QueryErrorState /> : skeleton;
}
