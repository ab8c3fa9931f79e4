import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

type Props<Data> = { query: UseQueryResult<Data>; hasTallRows?: boolean; children: (data: Data) => ReactElement };

/** Shows a query's loading and error states, and then `children` with its data. */
export function QueryContent<Data>({ query, hasTallRows, children }: Props<Data>): ReactElement {
  if (query.isPending) return <Skeleton hasTallRows={hasTallRows} />;
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  return children(query.data);
}
