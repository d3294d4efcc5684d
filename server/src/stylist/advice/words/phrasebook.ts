import { ACCESSORY_STRENGTH_PHRASES } from "./phrases/accessoryStrengths";
import { ACCESSORY_WEAKNESS_PHRASES } from "./phrases/accessoryWeaknesses";
import { COLOR_STRENGTH_PHRASES } from "./phrases/colorStrengths";
import { COLOR_WEAKNESS_PHRASES } from "./phrases/colorWeaknesses";
import { COMMENT_PHRASES } from "./phrases/comments";
import { COMPARISON_PHRASES } from "./phrases/comparisons";
import { CONSOLATION_PHRASES } from "./phrases/consolations";
import { FIT_STRENGTH_PHRASES } from "./phrases/fitStrengths";
import { FIT_WEAKNESS_PHRASES } from "./phrases/fitWeaknesses";
import { INSIGHT_PHRASES } from "./phrases/insights";
import { MISMATCH_VERDICT_PHRASES } from "./phrases/mismatchVerdicts";
import { OCCASION_STRENGTH_PHRASES } from "./phrases/occasionStrengths";
import { OCCASION_WEAKNESS_PHRASES } from "./phrases/occasionWeaknesses";
import { SWAP_PHRASES } from "./phrases/swaps";
import { TWEAK_PHRASES } from "./phrases/tweaks";
import { VERDICT_PHRASES } from "./phrases/verdicts";

export const FINDING_PHRASES = {
  ...COLOR_STRENGTH_PHRASES,
  ...COLOR_WEAKNESS_PHRASES,
  ...FIT_STRENGTH_PHRASES,
  ...FIT_WEAKNESS_PHRASES,
  ...OCCASION_STRENGTH_PHRASES,
  ...OCCASION_WEAKNESS_PHRASES,
  ...ACCESSORY_STRENGTH_PHRASES,
  ...ACCESSORY_WEAKNESS_PHRASES,
};

export const PHRASEBOOK = {
  ...FINDING_PHRASES,
  ...TWEAK_PHRASES,
  ...SWAP_PHRASES,
  ...CONSOLATION_PHRASES,
  ...COMMENT_PHRASES,
  ...VERDICT_PHRASES,
  ...MISMATCH_VERDICT_PHRASES,
  ...INSIGHT_PHRASES,
  ...COMPARISON_PHRASES,
};

export type FindingId = keyof typeof FINDING_PHRASES;
export type PhraseId = keyof typeof PHRASEBOOK;
