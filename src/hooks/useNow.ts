import { useMemo, useSyncExternalStore } from "react";

const MINUTE_MS = 60_000;

// One long timer would be late after the device has slept or its clock has been set.
function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** The start of the current minute, so that a screen left open notices midnight. */
export function useNow(): Date {
  const minute = useSyncExternalStore(everySecond, () => Math.floor(Date.now() / MINUTE_MS));
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}
