import { scoresByCategory } from "@outfit-rating/contract";
import { describe, expect, test } from "vitest";
import { BadCorrection } from "../outfit/correct";
import { blazerAndJeans, eveningGown, hoodieAndShorts, mirrorSelfie } from "../testing/samples";
import { wearing } from "../testing/wearing";
import { reviewOutfit } from "./review";

const review = (seen, occasion, brief) => reviewOutfit(seen, { occasion, voice: "balanced", ...brief });
const lines = (of, kind) => of.feedback.filter((item) => item.kind === kind);
const scores = (of) => scoresByCategory(of.categories);

const suitAndSneakers = wearing("navy blazer, white tucked shirt, navy trousers, white sneakers", {
  change: { work: { shoes: 0.8 } },
  marks: { suits: { work: 55 } },
});

describe("the first change", () => {
  test("is the piece that lets the outfit down, with a swap and its gain", () => {
    const work = review(suitAndSneakers, "work");
    expect(work.firstChange).toBe("shoes");
    expect(lines(work, "weakness")[0].text).toMatch(/white sneakers/);
    expect(lines(work, "suggestion")[0]).toMatchObject({
      effort: "swap",
      change: { pieceId: "shoes" },
      gain: expect.any(Number),
    });
  });

  test("is not a slight one where a likely change gains far more, and an unlikely one that does is still offered", () => {
    const suggested = (change) => {
      const seen = wearing("navy blazer, white tee, blue denim jeans, white sneakers", {
        change: { work: change },
        marks: { suits: { work: 60 } },
      });
      return lines(review(seen, "work"), "suggestion");
    };
    expect(suggested({ shoes: 0.5, bottom: 0.4 })[0].gain).toBeGreaterThan(1);
    expect(suggested({ shoes: 0.6 }).map(({ pieceIds }) => pieceIds[0])).toContain("bottom");
  });

  test("is a whole outfit when no one change will do, which keeps what can stay", () => {
    const seen = wearing("gray hoodie, red shorts, black loafers", {
      change: { work: { all: 0.9 } },
      marks: { suits: { work: 10 } },
    });
    const work = review(seen, "work");
    expect(work.firstChange).toBe("all");
    expect(lines(work, "suggestion")[0].text).toMatch(/^Start again with .*(trousers|chinos).*The loafers can stay\.$/);
  });

  test("puts a shirt under the new suit of someone who came with no jacket, and praises no shoes that it sends away", () => {
    const seen = wearing("gray sweater, black jeans, black heelboots", {
      change: { formal: { all: 0.9 } },
      marks: { accessories: 80 },
    });
    const formal = review(seen, "formal");
    expect(lines(formal, "suggestion")[0].text).toMatch(
      /^Start again with a dark suit, .*(shirt|blouse) and .*pumps\.$/,
    );
    expect(formal.categories.at(-1).comment).toMatch(/heeled boots .* not with a formal event/);
  });

  test("keeps someone in a head wrap as covered as they are", () => {
    const advice = (pieces, occasion, target) =>
      lines(
        review(
          wearing(`${pieces}, headwrap`, {
            change: { [occasion]: { [target]: 0.9 } },
            marks: { suits: { [occasion]: 15 } },
          }),
          occasion,
        ),
        "suggestion",
      )[0].text;
    expect(advice("cream jumpsuit", "travel", "all")).toMatch(/^Start again with something .* the same coverage\.$/);
    expect(advice("floral midi skirt, white blouse, black flats", "work", "bottom")).toMatch(/for a .*skirt/);
    expect(advice("floral maxi dress, black pumps", "formal", "onePiece")).toMatch(/long-sleeved|maxi/);
  });

  test("is nothing when the outfit is right, and the hero opens the strengths", () => {
    const formal = review(eveningGown, "formal");
    expect(formal.firstChange).toBeNull();
    expect(lines(formal, "weakness")).toEqual([]);
    expect(lines(formal, "strength")[0].pieceIds).toContain("onePiece");
  });

  test("is to tuck in a shirt worn out over suit trousers, and then to take up the hems", () => {
    const seen = wearing("navy blazer, white untucked shirt, navy pooling trousers, black laceups, suit", {
      change: { formal: { top: 0.6, bottom: 0.2 } },
      marks: { fit: 48, suits: { formal: 60 } },
    });
    expect(lines(review(seen, "formal"), "suggestion").map(({ text }) => text)).toEqual([
      expect.stringMatching(/^Tuck/),
      expect.stringMatching(/^Turn the hems/),
    ]);
  });

  test("gives way to the next best when it is declined, until none is left", () => {
    const declined = [];
    for (let next = review(blazerAndJeans, "work"); lines(next, "suggestion")[0].change;) {
      declined.push(lines(next, "suggestion")[0].change);
      next = review(blazerAndJeans, "work", { declined });
      expect(next.firstChange).not.toBeNull();
    }
    expect(new Set(declined.map(({ details }) => details.type)).size).toBeGreaterThan(1);
  });
});

describe("corrections", () => {
  test("move only the scores that they bear on, and not far", () => {
    const before = scores(review(blazerAndJeans, "work"));
    const after = scores(
      review(blazerAndJeans, "work", { corrections: [{ pieceId: "outer", details: { color: "charcoal" } }] }),
    );
    expect(after.fit).toBe(before.fit);
    for (const category of Object.keys(before)) expect(Math.abs(after[category] - before[category])).toBeLessThan(10);
  });

  test("can raise a fault that the photo did not have", () => {
    const corrections = [{ pieceId: "shoes", details: { type: "slides" } }];
    const formal = review(eveningGown, "formal", { corrections });
    expect(formal.totalScore).toBeLessThan(review(eveningGown, "formal").totalScore);
    expect(formal.firstChange).toBe("shoes");
  });

  test("rename the piece and its swatch, and keep the color as photographed", () => {
    const { pieces, palette } = review(blazerAndJeans, "work", {
      corrections: [{ pieceId: "outer", details: { color: "olive" } }],
    });
    expect(pieces[0]).toMatchObject({
      name: "olive blazer",
      kind: "blazer",
      hex: blazerAndJeans.parts.outer.place.hex,
    });
    expect(palette.map(({ name }) => name)).toEqual(["olive", "blue", "white"]);
  });

  test("of a piece that is not there are refused", () => {
    expect(() => review(blazerAndJeans, "work", { corrections: [{ pieceId: "bag", details: null }] })).toThrow(
      BadCorrection,
    );
  });
});

describe("a color between two names", () => {
  const seeing = (color) => {
    const seen = wearing("dress");
    seen.parts.onePiece.fields.color = color;
    return seen;
  };
  const torn = seeing({ orange: 0.5, pink: 0.45 });

  test("gets the word between them, and a swatch to match", () => {
    const { pieces, palette, categories } = review(torn, "date");
    expect(pieces[0].name).toBe("coral dress");
    expect(pieces[0].details.color).toBeUndefined();
    expect(palette).toEqual([{ name: "coral", hex: "#e88970" }]);
    expect(categories[0].comment).toMatch(/coral/);
  });

  test("is left out when a third is likely too", () => {
    expect(review(seeing({ orange: 0.35, pink: 0.33, red: 0.3 }), "date").pieces[0].name).toBe("dress");
  });

  test.each([
    ["red", "red dress"],
    [null, "dress"],
  ])("gives way to a correction to %s", (color, name) => {
    const corrections = [{ pieceId: "onePiece", details: { color } }];
    expect(review(torn, "date", { corrections }).pieces[0].name).toBe(name);
  });
});

describe("plans", () => {
  test("a white gown fails a wedding guest, and is not replaced by another", () => {
    const seen = wearing("white maxi gown, silver heelsandals", { marks: { suits: { formal: 96 } } });
    const wedding = review(seen, "formal", { plan: "wedding" });
    expect(scores(wedding).occasion).toBeLessThan(30);
    expect(wedding.firstChange).toBe("onePiece");
    expect(lines(wedding, "suggestion")[0].change.details.color).not.toMatch(/white|cream/);
    expect(review(seen, "formal").firstChange).toBeNull();
  });

  test("jeans pass for coffee", () => {
    const coffee = review(wearing("white tee, blue jeans, white sneakers"), "date", { plan: "coffee" });
    expect(scores(coffee).occasion).toBeGreaterThanOrEqual(60);
    expect(coffee.firstChange).toBeNull();
  });

  test("a cap comes off for an interview", () => {
    const seen = wearing("white graphic tee, brown slouchy pants, white sneakers, orange cap", {
      change: { work: { top: 0.5 } },
    });
    const [first, second] = lines(review(seen, "work", { plan: "interview" }), "suggestion");
    expect(first.change).toEqual({ pieceId: "cap", details: null });
    expect(second.pieceIds).toEqual(["top"]);
  });

  test("of another occasion are ignored", () => {
    expect(review(blazerAndJeans, "work", { plan: "wedding" })).toEqual(review(blazerAndJeans, "work"));
  });
});

test("the brutal voice jokes about the piece and the occasion", () => {
  const [weakness] = lines(review(suitAndSneakers, "work", { voice: "brutal" }), "weakness");
  expect(weakness.text).toMatch(/(boss|promoted).*(skate park|the mall)/);
});

test("the framing note says what was out of frame, and that only one person was rated", () => {
  expect(review(hoodieAndShorts, "work").framingNote).toBeNull();
  const { framingNote } = review({ ...mirrorSelfie, otherHeads: [[0, 0, 0.1, 0.1]] }, "work");
  expect(framingNote).toMatch(/several people.*out of frame/);
  expect(review({ ...hoodieAndShorts, otherHeads: [[0, 0, 0.03, 0.03]] }, "work").framingNote).toBeNull();
});

test("praise that rests on a sure detail comes before praise that rests on a likely one", () => {
  const seen = wearing("white tucked shirt, navy pleated skirt", {
    marks: { fit: 80, color: 30, suits: { date: 30 } },
  });
  const strengthsWhen = (pleated) => {
    seen.parts.bottom.fields.shape = { pleated, pencil: 1 - pleated };
    return lines(review(seen, "date"), "strength")[0].text;
  };
  expect(strengthsWhen(0.99)).toMatch(/pleats/);
  expect(strengthsWhen(0.78)).toMatch(/Tucking/);
});
