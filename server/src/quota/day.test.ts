import fc from "fast-check";
import { expect, test } from "vitest";
import { localDay, nextMidnight } from "../calendar";
import { countCheck, dayAt, UNSTARTED_DAY } from "./day";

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
    while (dayAt(day, at, zone).checksUsed < 3) {
      day = countCheck(dayAt(day, at, zone), at);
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
    { seed: 1, numRuns: 40 },
  );
});

test("hopping zones wins at most one reset a week", () => {
  fc.assert(
    fc.property(start, fc.array(zone, { minLength: 320, maxLength: 320 }), (from, zones) => {
      const staying = takeAll(hourly(from, Array(450).fill(zones[0])));
      takeAll(hourly(from, zones)).forEach((at, index) => {
        const weeksBegun = Math.floor((at - from) / (7 * 24 * HOUR_MS)) + 1;
        // Daylight saving can add an hour.
        expect(staying[index] - at).toBeLessThanOrEqual((24 * weeksBegun + 1) * HOUR_MS);
      });
    }),
    { seed: 1, numRuns: 15 },
  );
});

test("after any move, a daily user's checks reset at the new zone's midnight", () => {
  fc.assert(
    fc.property(start, zone, zone, fc.integer({ min: 24, max: 47 }), (from, home, away, hour) => {
      const zones = [...Array(hour).fill(home), ...Array(72).fill(away)];
      const firstMidnight = nextMidnight(new Date(from + hour * HOUR_MS), away);
      const takenAfter = takeAll(hourly(from, zones)).filter((at) => at >= firstMidnight);
      expect(takenAfter.length).toBeGreaterThanOrEqual(6);
      for (const at of takenAfter) expect(localDay(new Date(at - HOUR_MS), away)).not.toBe(localDay(at, away));
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("a second move east in one week is followed once the week is over", () => {
  const check = (last, at, zone) => countCheck(dayAt(last, new Date(at), zone), new Date(at));
  let day = check(UNSTARTED_DAY, "2027-06-01T17:00Z", "America/Los_Angeles");
  day = check(day, "2027-06-02T17:00Z", "America/New_York");
  const zones = [];
  for (const date of ["03", "04", "05", "06", "07", "08", "09"]) {
    day = check(day, `2027-06-${date}T17:00Z`, "Europe/Berlin");
    zones.push(day.dayZone);
  }
  expect(zones).toEqual([...Array(6).fill("America/New_York"), "Europe/Berlin"]);
});
