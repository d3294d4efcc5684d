import { useEffect, useState } from "react";
import { Easing, useReducedMotion } from "react-native-reanimated";

const DURATION_MS = 900;
const slowDown = Easing.out(Easing.cubic);

/** Rises from 0 to `target` after mounting. With reduced motion it is `target` from the start. */
export function useCountUp(target: number): number {
  const still = useReducedMotion();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (still) return;
    const start = performance.now();
    let frame = requestAnimationFrame(function step() {
      const elapsed = Math.min(1, (performance.now() - start) / DURATION_MS);
      setProgress(elapsed);
      if (elapsed < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [still]);

  return still ? target : target * slowDown(progress);
}
