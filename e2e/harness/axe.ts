import axe from "axe-core";
import type { Page } from "playwright-core";
import { expect } from "vitest";

/** What axe finds against WCAG 2.2 AA on the page as it stands, one line for each element. */
async function accessViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"] })`,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Polled, since whatever is still fading in reads as low contrast. */
export const expectAccessible = async (page: Page, message?: string): Promise<void> =>
  await expect.poll(() => accessViolations(page), { message }).toEqual([]);
