import type { Check } from "@outfit-rating/contract";
import { useRef, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import type { CheckOrder } from "../navigation/routes";
import { hasStatus, ignoreNotFound } from "../services/errors";
import { useStylistJob, type StylistJob } from "./useStylistJob";

type CheckStep = "connecting" | "sending" | "rating";

/** Uploads an order's photo and has it reviewed. Running it again repeats only the steps that are missing. */
export function useCheckOrder({ photo, ...request }: CheckOrder): StylistJob<void, Check> & { step: CheckStep } {
  const { api, cache, invites, photos } = useServices();
  const [step, setStep] = useState<CheckStep>("connecting");
  const uploadedUrl = useRef<string>(undefined);
  const { occasion, plan, voice, challengeId } = request;

  function receive(check: Check): void {
    cache.putChecks([check]);
    invites.dropChallenge();
  }

  const job = useStylistJob<void, Check>(() => ({
    kind: "check",
    // Not the voice, which a finished check changes for free.
    contents: [photo.digest, occasion, plan, challengeId],
    async send(id, signal) {
      setStep("sending");
      const imageUrl = (uploadedUrl.current ??= await photos.upload(photo, signal));
      setStep("rating");
      const check = await api.createCheck({ ...request, id, imageUrl }, signal).catch((error: unknown) => {
        // The server sweeps away uploads that wait too long for their check.
        if (hasStatus(error, 404)) uploadedUrl.current = undefined;
        throw error;
      });
      receive(check);
      await photos.keep(check.imageUrl, photo);
      return check;
    },
    async find(id, signal) {
      const found = await api.getCheck(id, signal).catch(ignoreNotFound);
      const check = found && found.voice !== voice ? await api.updateCheck(id, { voice }) : found;
      if (check) receive(check);
      return check;
    },
  }));

  return { ...job, step };
}
