import type { ColorAnalysis, ColorSeasonStatus } from "@outfit-rating/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { v4 as uuid } from "uuid";
import { useServices } from "../contexts/ServicesContext";
import type { LocalPhoto } from "../services/photos/types";
import { entries } from "../services/store/entries";
import { useDraftPhoto } from "./useDraftPhoto";
import { useStylistJob, type StylistJob } from "./useStylistJob";

type Order = { id: string; selfie: LocalPhoto };

/** A stored weekly limit that has since run out reads as none. */
export function useColorSeason(): UseQueryResult<ColorSeasonStatus> {
  const { api, cache } = useServices();
  return useQuery({
    ...cache.query(entries.colorSeason, api.getColorSeason),
    select: (status) =>
      status.availableAt && new Date(status.availableAt) <= new Date() ? { ...status, availableAt: null } : status,
  });
}

/** Reads each new selfie as it arrives. */
export function useSelfieReading(selfie: LocalPhoto | undefined): StylistJob<Order, ColorAnalysis> {
  const { api, cache, photos, queryClient } = useServices();
  useDraftPhoto(selfie);

  const job = useStylistJob(async ({ id, selfie }: Order, signal) => {
    try {
      const latest = await api.findColorSeason({ id, imageUrl: await photos.upload(selfie, signal) }, signal);
      cache.put(entries.colorSeason, { latest, availableAt: null });
      return latest;
    } finally {
      // Only the server knows the next date, and whether a reading finished whose reply was lost.
      void queryClient.invalidateQueries({ queryKey: [entries.colorSeason.key] });
    }
  });

  const { mutate } = job;
  useEffect(() => {
    if (selfie) mutate({ id: uuid(), selfie });
  }, [mutate, selfie]);

  return job;
}
