import { FIELDS, type Details } from "../garments/fields";
import { familyOf } from "../garments/types";
import type { Correction } from "../schemas/details";
import type { Piece } from "../schemas/review";

const detailsOf = (pieces: readonly Piece[]): Details[] => pieces.flatMap(({ details }) => details ?? []);

/** Ids do not carry from one photo to the next, but a part does. Extras are told apart by type. */
const findLike = (pieces: Details[], like: Partial<Details>): Details | undefined =>
  pieces.find(({ part, type }) => part === like.part && (part !== "extra" || type === like.type));

/** Whether a new photo shows a suggested change. A near type counts, and the color only where it was the whole point. */
export function wasFollowed(
  { pieceId, details }: Correction,
  before: readonly Piece[],
  after: readonly Piece[],
): boolean {
  const old = before.find(({ id }) => id === pieceId)?.details;
  if (pieceId !== undefined && !old) return false;
  const part = details?.part ?? old?.part;
  const now = findLike(detailsOf(after), { part, type: details?.type ?? old?.type });
  // One hat is easily taken for another.
  const isHat = (piece: Details | undefined): boolean => !!piece && familyOf(piece) === "hat";
  if (!details) return !now && !(isHat(old) && detailsOf(after).some(isHat));
  if (!now) return false;

  if (details.type && details.type !== old?.type) {
    if (!now.type || now.type === old?.type) return false;
    return familyOf(now) === familyOf({ part: now.part, type: details.type });
  }
  const asked = FIELDS.filter(
    (field) => details[field] !== undefined && (details[field] ?? undefined) !== old?.[field],
  );
  const beyondColor = asked.filter((field) => field !== "color");
  if (beyondColor.length === 0) return !!now.color && now.color !== old?.color;
  // Much else is cleared along with a swap, and a field may only have gone unseen.
  return beyondColor.some((field) =>
    details[field] ? now[field] === details[field] : field === "pattern" && !now.pattern,
  );
}
