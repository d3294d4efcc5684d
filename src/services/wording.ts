import { OCCASION_LABELS, PLAN_LABELS, type Outing, type Piece } from "@outfit-rating/contract";

export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Such as "Navy blazer, white tee". A small piece may have been seen without being located. */
export const highlightCaption = (pieces: Piece[]): string =>
  capitalized(pieces.map(({ name, box }) => (box ? name : `${name} (not marked)`)).join(", "));

/** "+6", or "−4" with a true minus sign. */
export const signed = (points: number): string => (points < 0 ? `−${-points}` : `+${points}`);

export const outingLabel = ({ occasion, plan }: Outing): string =>
  plan ? PLAN_LABELS[plan] : OCCASION_LABELS[occasion];

export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? "" : "s"}`;
