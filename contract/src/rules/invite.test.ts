import fc from "fast-check";
import { expect, test } from "vitest";
import { OCCASIONS } from "../vocabulary";
import { inviteIn, invitePageUrl, inviteSearch } from "./invite";

test("a link holds only what was given", () => {
  const server = "https://fit.example";
  expect(invitePageUrl(server, { code: "K7M2QX9P", score: 84, occasion: "date" })).toBe(
    "https://fit.example/i/K7M2QX9P?score=84&occasion=date",
  );
  expect(invitePageUrl(server, { score: 0 })).toBe("https://fit.example/i?score=0");
  expect(invitePageUrl(server, {})).toBe("https://fit.example/i");
});

test("the app reads back any invite that the page hands it, through a browser or the scheme", () => {
  const invite = fc.record(
    {
      code: fc.stringMatching(/^[A-Z\d&#=?%/<"]{1,20}$/),
      score: fc.integer({ min: 0, max: 100 }),
      occasion: fc.constantFrom(...OCCASIONS),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(invite, fc.constantFrom("https://fit.example/", "outfitrating://"), (sent, start) => {
      expect(inviteIn(`${start}${inviteSearch(sent)}#top`)).toEqual({ ...sent });
    }),
    { seed: 14 },
  );
});

test("a mangled part costs only itself, and other addresses hold no invite", () => {
  expect(inviteIn("/?invite=+k7m2qx9p&score=101&occasion=DATE")).toEqual({ code: "K7M2QX9P", occasion: "date" });
  expect(inviteIn("/?invite=&score=&occasion=gala")).toEqual({});
  expect([inviteIn("/"), inviteIn("app.outfitrating:/oauth?code=1&score=2")]).toEqual([undefined, undefined]);
});
