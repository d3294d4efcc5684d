import type { Check, Comparison, ComparisonRequest, Occasion } from "@outfit-rating/contract";
import { useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { ignoreNotFound } from "../services/errors";
import type { LocalPhoto } from "../services/photos/types";
import { useDraftPhoto } from "./useDraftPhoto";
import { useStylistJob, type StylistJob } from "./useStylistJob";

export type Side = "a" | "b";
export type Outfit = { photo: LocalPhoto; check?: never } | { check: Check; photo?: never };

type Choices = { a: Outfit; b: Outfit; occasion: Occasion };

export type ComparisonForm = {
  draft: Partial<Choices>;
  change(changes: Partial<Choices>): void;
  sameOutfit: boolean;
  /** Undefined until two different outfits and the occasion are chosen. */
  submit: (() => void) | undefined;
  job: StylistJob<Choices, Comparison>;
};

const identify = ({ photo, check }: Outfit): string => (check ? check.imageUrl : photo.digest);

export function useComparisonForm(onCompared: (comparison: Comparison) => void): ComparisonForm {
  const { api, cache, photos } = useServices();
  const [draft, setDraft] = useState<Partial<Choices>>({});
  const { a, b, occasion } = draft;
  const sameOutfit = !!a && !!b && identify(a) === identify(b);
  useDraftPhoto(a?.photo);
  useDraftPhoto(b?.photo);

  const job = useStylistJob<Choices, Comparison>((choices) => ({
    kind: "comparison",
    contents: [identify(choices.a), identify(choices.b), choices.occasion],
    async send(id, signal) {
      const enter = async ({ photo, check }: Outfit): Promise<ComparisonRequest["a"]> =>
        check ? { checkId: check.id } : { imageUrl: await photos.upload(photo, signal) };
      const [first, second] = await Promise.all([enter(choices.a), enter(choices.b)]);
      const comparison = await api.compare({ id, a: first, b: second, occasion: choices.occasion }, signal);
      for (const side of ["a", "b"] as const) {
        const { photo } = choices[side];
        if (photo) await photos.keep(comparison[side].imageUrl, photo);
      }
      return comparison;
    },
    find: (id, signal) => api.getComparison(id, signal).catch(ignoreNotFound),
  }));

  function finish(comparison: Comparison): void {
    cache.putComparisons([comparison]);
    onCompared(comparison);
  }

  return {
    draft,
    job,
    sameOutfit,
    change(changes) {
      setDraft((current) => ({ ...current, ...changes }));
      job.cancel();
    },
    submit: a && b && occasion && !sameOutfit ? () => job.mutate({ a, b, occasion }, { onSuccess: finish }) : undefined,
  };
}
