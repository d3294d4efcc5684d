import { useState } from "react";

/** `value`, or while that is on its way, the one before it. */
export function useLastKnown<Value>(value: Value | undefined, initial: Value): Value {
  const [last, setLast] = useState(initial);
  if (value !== undefined && value !== last) setLast(value);
  return value ?? last;
}
