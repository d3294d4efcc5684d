import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";

// Not `isError`, which clears on each new try: two views that fall back on each other's size would retry for ever.
const hasFailed = ({ data, errorUpdateCount }: UseQueryResult): boolean => data === undefined && errorUpdateCount > 0;

/** A local URI for a photo on the server. `fallbackUrl`, its other size, stands in when that one cannot be had. */
export function usePhotoUri(url: string, fallbackUrl?: string): { uri: string | undefined; missing: boolean } {
  const { photos } = useServices();
  const wanted = useQuery(photos.query(url));
  const fallback = useQuery({ ...photos.query(fallbackUrl ?? url), enabled: hasFailed(wanted) && !!fallbackUrl });
  return {
    uri: wanted.data ?? (hasFailed(wanted) ? fallback.data : undefined),
    missing: hasFailed(wanted) && hasFailed(fallback),
  };
}
