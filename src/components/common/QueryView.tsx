import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ErrorView } from "./ErrorView";
import { LoadingView } from "./LoadingView";
import { StaleNotice } from "./StaleNotice";

type Props<Data> = { query: UseQueryResult<Data | undefined>; children(data: Data): ReactNode };

/** Shows a query's data, under a notice if it could not be refreshed. With none, shows the wait or the failure. */
export function QueryView<Data>({ query: { data, error, refetch }, children }: Props<Data>): ReactNode {
  if (data === undefined) return error ? <ErrorView error={error} onRetry={refetch} /> : <LoadingView />;
  return (
    <>
      <StaleNotice error={error} />
      {children(data)}
    </>
  );
}
