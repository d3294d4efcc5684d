import { wasFollowed, type EarlierCheck, type FeedbackItem, type Piece } from "@outfit-rating/contract";

/** What became of an earlier check's suggestions. One that changes nothing the stylist can see is `unseen`. */
export function sortAdvice(
  before: EarlierCheck,
  pieces: Piece[],
): Record<"followed" | "left" | "unseen", FeedbackItem[]> {
  const followed = before.feedback.filter(({ change }) => change && wasFollowed(change, before.pieces, pieces));
  return {
    followed,
    left: before.feedback.filter((item) => item.change && !followed.includes(item)),
    unseen: before.feedback.filter(({ change }) => !change),
  };
}
