import { useQuery } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";

/** A local URI for a photo on the server. `fallbackUrl`, its other size, stands in when that one cannot be had. */
export function usePhotoUri(url: string, fallbackUrl?: string): { uri: string | undefined; missing: boolean } {
  const { photos } = useServices();
  const wanted = useQuery(photos.query(url));
  const fallback = useQuery({ ...photos.query(fallbackUrl ?? url), enabled: wanted.isError && !!fallbackUrl });
  return {
    uri: wanted.data ?? (wanted.isError ? fallback.data : undefined),
    missing: wanted.isError && fallback.isError,
  };
}
