import type { ColorAnalysis, ColorSeasonStatus } from "@outfit-rating/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import type { LocalPhoto } from "../services/photos/types";
import { entries } from "../services/store/entries";
import { useDraftPhoto } from "./useDraftPhoto";
import { useStylistJob, type StylistJob } from "./useStylistJob";

/** A stored weekly limit that has since run out reads as none. */
export function useColorSeason(): UseQueryResult<ColorSeasonStatus> {
  const { api, cache } = useServices();
  return useQuery({
    ...cache.query(entries.colorSeason, api.getColorSeason),
    select: (status) =>
      status.availableAt && new Date(status.availableAt) <= new Date() ? { ...status, availableAt: null } : status,
  });
}

/** Reads the selfie that it is given, and keeps it for Retry until the next one or until the screen closes. */
export function useSelfieReading(): StylistJob<LocalPhoto, ColorAnalysis> {
  const { api, cache, photos, queryClient } = useServices();

  const job = useStylistJob<LocalPhoto, ColorAnalysis>((selfie) => ({
    kind: "colorSeason",
    contents: selfie.digest,
    async send(id, signal) {
      try {
        const latest = await api.findColorSeason({ id, imageUrl: await photos.upload(selfie, signal) }, signal);
        cache.put(entries.colorSeason, { latest, availableAt: null });
        return latest;
      } finally {
        // Only the server knows the next date.
        void queryClient.invalidateQueries({ queryKey: [entries.colorSeason.key] });
      }
    },
    async find(id, signal) {
      const status = await api.getColorSeason(signal);
      cache.put(entries.colorSeason, status);
      return status.latest?.id === id ? status.latest : undefined;
    },
  }));

  useDraftPhoto(job.variables);
  return job;
}
