import type { Challenge } from "@outfit-rating/contract";
import type { UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { entries } from "../services/store/entries";
import { useDailyQuery } from "./useDailyQuery";

/** `data` is undefined while the only challenge on the device is one that has ended. */
export function useChallenge(): UseQueryResult<Challenge | undefined> {
  return useDailyQuery({
    entry: entries.challenge,
    load: useServices().api.getChallenge,
    endsAt: ({ endsAt }) => endsAt,
    lapsed: () => undefined,
  });
}
