import { useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { DEFAULT_SHARE_CHOICES, type ShareChoices } from "../services/sharing/card";
import { entries } from "../services/store/entries";

/** How the user likes their card, remembered on this device. */
export function useShareChoices(): [ShareChoices, (changes: Partial<ShareChoices>) => void] {
  const { store } = useServices();
  const [choices, setChoices] = useState(() => store.read(entries.shareChoices) ?? DEFAULT_SHARE_CHOICES);

  function choose(changes: Partial<ShareChoices>): void {
    const next = { ...choices, ...changes };
    setChoices(next);
    void store.write(entries.shareChoices, next);
  }

  return [choices, choose];
}
