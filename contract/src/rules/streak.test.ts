import fc from "fast-check";
import { expect, test } from "vitest";
import { currentStreak, extendStreak, NO_STREAK } from "./streak";

const streakOf = (...days) => days.reduce(extendStreak, NO_STREAK);
const dayNumbered = (number) => new Date(Date.UTC(2028, 1, 20 + number)).toISOString().slice(0, 10);

test("a streak lives through the next day, and is 0 once a whole day is missed", () => {
  const streak = streakOf("2027-12-30", "2027-12-31", "2028-01-01");
  expect(["2028-01-01", "2028-01-02", "2028-01-03"].map((today) => currentStreak(streak, today))).toEqual([3, 3, 0]);
  expect(currentStreak(NO_STREAK, "2028-01-01")).toBe(0);
});

test("a check dated earlier, as after a flight west, neither breaks nor lengthens it", () => {
  expect(streakOf("2027-03-01", "2027-03-02", "2027-03-01", "2027-03-02").length).toBe(2);
});

test("both streaks match the runs in a calendar, however many checks each day has", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3), { minLength: 1, maxLength: 40, size: "max" }), (checksByDay) => {
      const streak = streakOf(...checksByDay.flatMap((checks, day) => Array(checks).fill(dayNumbered(day))));
      const calendar = checksByDay.map((checks) => (checks > 0 ? "x" : " ")).join("");
      expect(streak.longest).toBe(Math.max(...calendar.split(" ").map((run) => run.length)));
      expect(currentStreak(streak, dayNumbered(checksByDay.length - 1))).toBe(/(x*) ?$/.exec(calendar)[1].length);
    }),
    { seed: 1, numRuns: 500 },
  );
});
