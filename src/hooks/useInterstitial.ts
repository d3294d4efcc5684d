import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { useUser } from "../contexts/UserContext";
import { entries } from "../services/store/entries";

const RESULTS_PER_AD = 3;

/** Counts a result that has just finished toward the next interstitial. */
export function useCountResult(checkId: string, fresh = false): void {
  const { store } = useServices();
  const { isPremium } = useUser();
  useEffect(() => {
    if (!fresh || isPremium) return;
    const counted = new Set(store.read(entries.resultsSinceAd)).add(checkId);
    void store.write(entries.resultsSinceAd, [...counted].slice(-RESULTS_PER_AD));
  }, [checkId, fresh, isPremium, store]);
}

/** Whether to show an interstitial. One that is due waits until the calling screen is in front again. */
export function useInterstitial(): { shown: boolean; close(): void } {
  const { store } = useServices();
  const { isPremium } = useUser();
  const [shown, setShown] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (isPremium || (store.read(entries.resultsSinceAd)?.length ?? 0) < RESULTS_PER_AD) return;
      void store.write(entries.resultsSinceAd, []);
      setShown(true);
      return () => setShown(false);
    }, [isPremium, store]),
  );
  return { shown, close: () => setShown(false) };
}
