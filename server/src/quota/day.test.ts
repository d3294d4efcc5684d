import fc from "fast-check";
import { expect, test } from "vitest";
import { localDay } from "../calendar";
import { countCheck, dailyChecksLeft, UNSTARTED_DAY } from "./day";

const HOUR_MS = 3_600_000;
const zone = fc.constantFrom(
  ...["UTC", "America/New_York", "America/Santiago", "America/Havana", "Europe/Paris", "Asia/Kathmandu"],
  ...["Australia/Lord_Howe", "Pacific/Kiritimati", "Pacific/Pago_Pago", "Etc/GMT+12", "Asia/Tokyo"],
);
// A day or two before the clocks change in one of those zones.
const start = fc.constantFrom("2027-03-13", "2027-04-02", "2027-09-04", "2027-10-30", "2027-11-06").map(Date.parse);

/** The attempts that succeed when a user tries to take every free check at each moment. */
function takeAll(attempts) {
  let day = UNSTARTED_DAY;
  const taken = [];
  for (const { at, zone } of attempts) {
    while (dailyChecksLeft({ ...day, isPremium: false }, at) > 0) {
      day = countCheck(day, at, zone);
      taken.push(at);
    }
  }
  return taken;
}

const hourly = (from, zones) => zones.map((zone, hour) => ({ at: new Date(from + hour * HOUR_MS), zone }));

test("in one zone, every local day gives exactly 3, across daylight-saving changes", () => {
  fc.assert(
    fc.property(start, zone, (from, home) => {
      const attempts = hourly(from, Array(100).fill(home));
      const firstOfEachDay = attempts.filter(
        ({ at }, hour) => hour === 0 || localDay(at, home) !== localDay(attempts[hour - 1].at, home),
      );
      expect(takeAll(attempts)).toEqual(firstOfEachDay.flatMap(({ at }) => [at, at, at]));
    }),
    { seed: 1, numRuns: 120 },
  );
});

test("hopping zones never brings a check sooner than staying put, but for a daylight-saving hour", () => {
  fc.assert(
    fc.property(start, fc.array(zone, { minLength: 120, maxLength: 120 }), (from, zones) => {
      const staying = takeAll(hourly(from, Array(200).fill(zones[0])));
      takeAll(hourly(from, zones)).forEach((at, index) => expect(staying[index] - at).toBeLessThanOrEqual(HOUR_MS));
    }),
    { seed: 1 },
  );
});

test("a traveler's day ends at the new zone's midnight after a day off", () => {
  const inNewYork = countCheck(UNSTARTED_DAY, new Date("2027-06-01T12:00Z"), "America/New_York");
  const inParis = countCheck(inNewYork, new Date("2027-06-03T12:00Z"), "Europe/Paris");
  expect(inParis.dayEndsAt).toEqual(new Date("2027-06-03T22:00Z"));
});
