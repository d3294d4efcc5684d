import type { Check } from "@outfit-rating/contract";
import type { Visit } from "./visit";

const LONG_VERDICT =
  "The burgundy and mustard houndstooth overcoat is dressed for a boardroom, while the lavender sweatpants have already gone home for the weekend.";
const COLOR_NAMES = ["burgundy", "forest green", "turquoise", "lavender", "light blue", "charcoal"];

/** Makes the next check reach the app with more and longer text than the stylist writes. */
export async function lengthenNextCheck({ page }: Visit): Promise<void> {
  await page.route(/\/checks(\/[\w-]+)?$/, async (route) => {
    const response = await route.fetch();
    const check: Check = await response.json();
    const json: Check = {
      ...check,
      verdict: LONG_VERDICT,
      framingNote: LONG_VERDICT,
      categories: check.categories.map((category) => ({ ...category, score: 100, comment: LONG_VERDICT.repeat(2) })),
      totalScore: 100,
      feedback: check.feedback.map((item) => ({ ...item, text: `${item.text} ${LONG_VERDICT}` })),
      pieces: check.pieces.map((piece) => ({ ...piece, name: `periwinkle houndstooth ${piece.name}` })),
      palette: COLOR_NAMES.map((name, rank) => ({ name, hex: `#${rank + 3}${rank}5a${9 - rank}0` })),
    };
    await route.fulfill({ response, json });
  });
}
