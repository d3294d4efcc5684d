// Remakes the README's pictures from the real stylist's review of assets/sample-outfit.svg.
// After a web export: `node --import tsx docs/images/remake.mts`.
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { downloadCard } from "../../e2e/harness/sharing";
import { startStage } from "../../e2e/harness/stage";
import { loadStylist } from "../../server/src/stylist/load";

/** One height, so that they stand level in a row. */
const HEIGHT = 1200;

async function save(name: string, picture: Buffer): Promise<void> {
  await sharp(picture)
    .resize({ height: HEIGHT })
    .webp({ quality: 90 })
    .toFile(fileURLToPath(new URL(`${name}.webp`, import.meta.url)));
}

const stage = await startStage({ stylist: await loadStylist() });
try {
  const visit = await stage.visit({ deviceScaleFactor: 3, reducedMotion: "reduce" });
  await visit.runCheck({ occasion: "work" });
  await visit.role("img", "Your outfit").evaluate((image: HTMLImageElement) => image.decode());
  await save("result", await visit.page.screenshot());

  await visit.role("heading", "What helps").evaluate((heading) => heading.scrollIntoView());
  await visit.page.locator("[aria-expanded]").first().click();
  await visit.page
    .getByTestId(/^spotlight-/)
    .last()
    .waitFor();
  // Lets the pressed line fade back in.
  await visit.page.waitForTimeout(500);
  await save("advice", await visit.page.screenshot());

  await visit.tap("Share");
  await save("card", await downloadCard(visit));
} finally {
  await stage.close();
}
