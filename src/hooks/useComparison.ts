import type { Check, Comparison, ComparisonRequest, Occasion } from "@outfit-rating/contract";
import { useState } from "react";
import { v4 as uuid } from "uuid";
import { useServices } from "../contexts/ServicesContext";
import type { LocalPhoto } from "../services/photos/types";
import { useDraftPhoto } from "./useDraftPhoto";
import { useQuotaGate } from "./useQuotaGate";
import { useStylistJob, type StylistJob } from "./useStylistJob";

export type Side = "a" | "b";
export type Outfit = { photo: LocalPhoto; check?: never } | { check: Check; photo?: never };

type Order = { id: string; a: Outfit; b: Outfit; occasion: Occasion };
type Draft = Partial<Omit<Order, "id">>;

export type ComparisonForm = {
  draft: Draft;
  change(changes: Draft): void;
  /** Undefined until both outfits and the occasion are chosen. */
  submit: (() => void) | undefined;
  job: StylistJob<Order, Comparison>;
};

export function useComparison(): ComparisonForm {
  const { api, photos } = useServices();
  const gate = useQuotaGate();
  // The id lasts until something changes, so that trying again never charges twice.
  const [draft, setDraft] = useState<Draft & { id: string }>(() => ({ id: uuid() }));
  const { id, a, b, occasion } = draft;
  useDraftPhoto(a?.photo);
  useDraftPhoto(b?.photo);

  const job = useStylistJob(async (order: Order, signal) => {
    const send = async ({ photo, check }: Outfit): Promise<ComparisonRequest["a"]> =>
      check ? { checkId: check.id } : { imageUrl: await photos.upload(photo, signal) };
    const [first, second] = await Promise.all([send(order.a), send(order.b)]);
    return api.compare({ ...order, a: first, b: second }, signal);
  });

  return {
    draft,
    job,
    change(changes) {
      setDraft((current) => ({ ...current, ...changes, id: uuid() }));
      job.cancel();
    },
    submit: a && b && occasion ? () => gate(() => job.mutate({ id, a, b, occasion })) : undefined,
  };
}
