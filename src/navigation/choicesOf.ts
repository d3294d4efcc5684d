import type { CheckChoices } from "./routes";

/** The choices alone, out of a route's params. */
export const choicesOf = ({ occasion, plan, voice, challengeId, after }: CheckChoices): CheckChoices => ({
  occasion,
  plan,
  voice,
  challengeId,
  after,
});
