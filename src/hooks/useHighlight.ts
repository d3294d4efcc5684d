import type { Piece } from "@outfit-rating/contract";
import { useState } from "react";

export type Highlight = {
  /** What was tapped: a piece's id, or a feedback line's text. */
  source: string | undefined;
  pieces: Piece[];
  /** How far down the window the tap was. */
  tapY: number;
  /** Highlights `pieces`, or stops if `source` is the one that is highlighted. */
  toggle(source: string, pieces: Piece[], tapY?: number): void;
  clear(): void;
};

const NONE: Pick<Highlight, "source" | "pieces" | "tapY"> = { source: undefined, pieces: [], tapY: 0 };

/** Which pieces the photo points out. */
export function useHighlight(): Highlight {
  const [shown, setShown] = useState(NONE);
  return {
    ...shown,
    toggle: (source, pieces, tapY = Infinity) => setShown(source === shown.source ? NONE : { source, pieces, tapY }),
    clear: () => setShown(NONE),
  };
}
