import { useEffect, useEffectEvent, useState } from "react";

type Countdown = { secondsLeft: number | undefined; start(seconds: number): void; stop(): void };

export function useCountdown(onDone: () => void): Countdown {
  const [secondsLeft, setSecondsLeft] = useState<number>();
  const tick = useEffectEvent((from: number) => {
    setSecondsLeft(from > 1 ? from - 1 : undefined);
    if (from === 1) onDone();
  });

  useEffect(() => {
    if (secondsLeft === undefined) return;
    const timer = setTimeout(() => tick(secondsLeft), 1000);
    return () => clearTimeout(timer);
  }, [secondsLeft]);

  return {
    secondsLeft,
    start: (seconds) => (seconds === 0 ? onDone() : setSecondsLeft(seconds)),
    stop: () => setSecondsLeft(undefined),
  };
}
