import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";

/** `standIn` is true while `uri` is the photo's other size. */
type PhotoUri = { uri: string | undefined; standIn: boolean; missing: boolean };

// Not `isError`, which clears on each new try: two views that fall back on each other's size would retry for ever.
const hasFailed = ({ data, errorUpdateCount }: UseQueryResult): boolean => data === undefined && errorUpdateCount > 0;

/** A local URI for a photo on the server. `fallbackUrl`, its other size, stands in until that one is here. */
export function usePhotoUri(url: string, fallbackUrl?: string): PhotoUri {
  const { photos } = useServices();
  const wanted = useQuery(photos.query(url, fallbackUrl));
  const fallback = useQuery({ ...photos.query(fallbackUrl ?? url), enabled: hasFailed(wanted) && !!fallbackUrl });
  return {
    uri: wanted.data ?? fallback.data,
    standIn: !wanted.data && !!fallback.data,
    missing: hasFailed(wanted) && hasFailed(fallback),
  };
}
