import type { Check } from "@outfit-rating/contract";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import type { CheckOrder } from "../navigation/routes";
import { hasStatus } from "../services/errors";
import { useStylistJob, type StylistJob } from "./useStylistJob";

type CheckJob = StylistJob<void, Check> & { uploaded: boolean; photoUri: string | undefined };

/** Uploads an order's photo and has it reviewed. Running it again repeats only the steps that are missing. */
export function useCheckOrder({ source, ...request }: CheckOrder): CheckJob {
  const { api, cache, invites, photos } = useServices();
  const [uploadedUrl, setUploadedUrl] = useState<string>();
  const isNewPhoto = "photo" in source;
  const storedPhoto = useQuery({ ...photos.query(isNewPhoto ? "" : source.imageUrl), enabled: !isNewPhoto });

  async function findImageUrl(signal: AbortSignal): Promise<string> {
    if (!isNewPhoto) return source.imageUrl;
    const imageUrl = uploadedUrl ?? (await photos.upload(source.photo, signal));
    setUploadedUrl(imageUrl);
    return imageUrl;
  }

  const job = useStylistJob<void, Check>(async (_, signal) => {
    const imageUrl = await findImageUrl(signal);
    const check = await api.createCheck({ ...request, imageUrl }, signal).catch((error: unknown) => {
      // The server sweeps away uploads that wait too long for their check.
      if (hasStatus(error, 404)) setUploadedUrl(undefined);
      throw error;
    });
    cache.putChecks([check]);
    invites.dropChallenge();
    if (isNewPhoto) photos.keep(check.imageUrl, source.photo);
    return check;
  });

  return {
    ...job,
    uploaded: !isNewPhoto || uploadedUrl !== undefined,
    photoUri: isNewPhoto ? source.photo.uri : storedPhoto.data,
  };
}
