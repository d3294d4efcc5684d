import type { Piece, Review } from "@outfit-rating/contract";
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

/** Which pieces the photo points out. It lapses when the review changes, since their names may have. */
export function useHighlight({ feedback, pieces: worn }: Review): Highlight {
  const [tapped, setTapped] = useState({ ...NONE, feedback });
  const isCurrent = tapped.feedback === feedback && tapped.pieces.every((piece) => worn.includes(piece));
  const shown = isCurrent ? tapped : NONE;
  const clear = (): void => setTapped({ ...NONE, feedback });
  return {
    ...shown,
    toggle: (source, pieces, tapY = Infinity) =>
      source === shown.source ? clear() : setTapped({ source, pieces, tapY, feedback }),
    clear,
  };
}
