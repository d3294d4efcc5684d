import { expect, test } from "vitest";
import { reviewOutfit } from "../stylist/advice/review";
import { blazerAndJeans, eveningGown } from "../stylist/testing/samples";
import { formatReview } from "./formatReview";

const linesOf = (review) => formatReview("photo.jpg", review).split("\n");

test("the plan, the first change and its gain come before the categories", () => {
  const review = reviewOutfit(blazerAndJeans, { occasion: "work", plan: "interview", voice: "balanced" });
  const { text, gain } = review.feedback.find(({ kind }) => kind === "suggestion");
  expect(linesOf(review).slice(1, 3)).toEqual([
    `${review.totalScore}/100 for Work (Interview): ${review.verdict}`,
    `Do this first: ${text} (about +${gain})`,
  ]);
});

test("an outfit that is right is ready", () => {
  expect(linesOf(reviewOutfit(eveningGown, { occasion: "formal", voice: "balanced" }))[2]).toBe("You're ready.");
});
