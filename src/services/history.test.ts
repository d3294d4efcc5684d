import fc from "fast-check";
import { cannedCheck } from "../testing/canned";
import { missingFromPage } from "./history";

test("paging through the server never drops a check that it still has, even among equal times", () => {
  const slots = fc.array(fc.record({ second: fc.nat(9), deleted: fc.boolean() }), { maxLength: 20 });
  fc.assert(
    fc.property(slots, fc.integer({ min: 1, max: 5 }), (drawn, pageSize) => {
      drawn.sort((a, b) => b.second - a.second);
      const saved = drawn.map(({ second }) => cannedCheck({ createdAt: new Date(second * 1000).toISOString() }));
      const kept = saved.filter((_, index) => !drawn[index].deleted);

      const dropped = [];
      for (let start = 0; start === 0 || start < kept.length; start += pageSize) {
        const page = {
          items: kept.slice(start, start + pageSize),
          nextCursor: start + pageSize < kept.length ? "more" : null,
        };
        dropped.push(...missingFromPage(saved, page, kept[start - 1]?.createdAt));
      }

      const atItsOwnTime = saved.filter((check) => !kept.some(({ createdAt }) => createdAt === check.createdAt));
      expect(dropped.filter((check) => kept.includes(check))).toEqual([]);
      expect(dropped).toEqual(expect.arrayContaining(atItsOwnTime));
    }),
    { seed: 1 },
  );
});
