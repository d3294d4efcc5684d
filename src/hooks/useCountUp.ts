import { useEffect, useRef, useState } from "react";
import { Easing, useReducedMotion } from "react-native-reanimated";

const FIRST_MS = 900;
const LATER_MS = 400;
const slowDown = Easing.out(Easing.cubic);

/** Runs from `start` to `target` after mounting, and on to each new target. With reduced motion it is `target`. */
export function useCountUp(target: number, start = 0): number {
  const still = useReducedMotion();
  const [count, setCount] = useState(start);
  const reached = useRef(start);

  useEffect(() => {
    if (still) return;
    const [from, began] = [reached.current, performance.now()];
    let frame = requestAnimationFrame(function step() {
      const progress = Math.min(1, (performance.now() - began) / (from === 0 ? FIRST_MS : LATER_MS));
      reached.current = from + (target - from) * slowDown(progress);
      setCount(reached.current);
      if (progress < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [still, target]);

  return still ? target : count;
}
