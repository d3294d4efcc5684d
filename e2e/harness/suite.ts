import { afterEach, beforeAll, describe, expect } from "vitest";
import type { Stylist } from "../../server/src/stylist/stylist";
import type { TestServer, TestServerOptions } from "../../server/src/testing";
import { chromiumPath, photosDir } from "./environment";
import { startStage, type Stage, type VisitOptions } from "./stage";
import type { Visit } from "./visit";

type SuiteOptions = TestServerOptions & {
  /** Runs the real models, on photos from TEST_PHOTOS_DIR, in place of the scripted stylist. */
  realStylist?: boolean;
};

/** `server` is there once the tests run, so read it inside them. */
export type App = { readonly server: TestServer; visit(options?: VisitOptions): Promise<Visit> };

function reasonToSkip(realStylist: boolean | undefined): string | undefined {
  if (!chromiumPath) return "Chromium is not on PATH and CHROMIUM_PATH is not set";
  if (realStylist && !photosDir) return "TEST_PHOTOS_DIR is not set";
  return undefined;
}

async function loadRealStylist(): Promise<Stylist> {
  const { loadStylist } = await import("../../server/src/stylist/load");
  return loadStylist();
}

/** A `describe` whose tests share one backend and browser. A test fails on a page error or an outside request. */
export function browserSuite(
  name: string,
  { realStylist, ...options }: SuiteOptions,
  define: (app: App) => void,
): void {
  const skipped = reasonToSkip(realStylist);
  if (skipped) process.stderr.write(`Skipped "${name}": ${skipped}.\n`);

  describe.skipIf(skipped)(name, () => {
    let stage: Stage;
    const visits: Visit[] = [];

    beforeAll(async () => {
      const stylist = realStylist ? await loadRealStylist() : undefined;
      stage = await startStage({ stylist, ...options });
      return stage.close;
    });

    afterEach(async () => {
      const ended = visits.splice(0);
      await Promise.all(ended.map(({ page }) => page.context().close()));
      expect(ended.flatMap(({ problems }) => problems)).toEqual([]);
    });

    define({
      get server() {
        return stage.server;
      },
      async visit(visitOptions) {
        const visit = await stage.visit(visitOptions);
        visits.push(visit);
        return visit;
      },
    });
  });
}
