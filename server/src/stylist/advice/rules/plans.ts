import { PLAN_OCCASIONS, type Occasion, type Plan } from "@outfit-rating/contract";
import { isDark } from "../../wardrobe/colors";
import { baresShoulders, CASUAL, dressiness, has, isA, isGarment, isHeeled, SPORTY } from "../../wardrobe/traits";
import { isOffLimits, lacks, type Clothes } from "../clothes";
import { findingsOn, type FaultRule, type Finding } from "./rule";

/** `cost` is the percent of the occasion mark that each piece breaking the rule loses. */
export type PlanRule = FaultRule<Clothes> & { plans: Plan[]; cost: number };

const MOST_COST = 75;
const MOST_LIFT = 15;
/** A plan that is as much this second occasion as its own. */
export const RELAXES_TO: Partial<Record<Plan, Occasion>> = { coffee: "everyday" };

export const PLAN_RULES = {
  bridalWhite: {
    plans: ["wedding"],
    cost: 75,
    category: "occasion",
    remedies: ["recolor", "swap"],
    find: (a) => a.part === "onePiece" && has(a, "color", "white", "cream") && !a.pattern,
    gist: "{a.color} is for the bride",
    joke: "One of you will have to change, and it won't be the one holding the bouquet.",
    words: ["At a wedding, {a.color} is left to the bride, so {a} [is] out for a guest."],
  },
  hatOn: {
    plans: ["interview", "dinner"],
    cost: 15,
    category: "accessories",
    remedies: ["remove"],
    find: (a) => isA(a, "hat"),
    gist: "{a} can't come to {event}",
    words: ["{a} [is] the first thing they will see across the table, and hats come off for {event}."],
  },
  weekendWear: {
    plans: ["interview", "wedding", "black-tie"],
    cost: 12,
    category: "occasion",
    remedies: ["swap"],
    find: (a, { outer }) =>
      a.part !== "extra" &&
      a.part !== "bag" &&
      dressiness(a) <= CASUAL &&
      !(a.type === "tee" && !a.pattern && outer?.type === "blazer"),
    gist: "{a} [is] weekend wear",
    words: ["{a} [is] weekend wear, and at {event} that reads as not having tried."],
  },
  tooBare: {
    plans: ["interview"],
    cost: 12,
    category: "occasion",
    remedies: ["cover", "lengthen", "swap"],
    find: (a, clothes) =>
      has(a, "length", "mini") || has(a, "hem", "cropped") || (baresShoulders(a) && lacks(clothes, "outer")),
    gist: "{a} [is] cut for the evening",
    words: ["Interview clothes cover the shoulders and the waist, and reach the knee. {a} [doesn't]."],
  },
  notFloorLength: {
    plans: ["black-tie"],
    cost: 25,
    category: "occasion",
    remedies: ["swap", "lengthen"],
    find: (a) => isA(a, "dress", "skirt") && has(a, "length", "mini", "knee"),
    gist: "{a} [is] cocktail length",
    words: ["{a} [is] cocktail length, and black tie asks for a long hem."],
  },
  daySuit: {
    plans: ["black-tie"],
    cost: 20,
    category: "occasion",
    remedies: ["recolor"],
    find: (a) => has(a, "type", "blazer", "trousers") && !!a.color && !isDark(a) && !has(a, "color", "white", "cream"),
    gist: "{a.color} is a daytime color",
    words: ["Black tie means black or midnight tailoring, and {a} [is] in a daytime color."],
  },
  necktie: {
    plans: ["black-tie"],
    cost: 10,
    category: "accessories",
    remedies: ["bowtie"],
    find: (a, { extras }) => a.type === "tie" && !extras.bowtie,
    gist: "a long tie makes it a business suit",
    words: ["{a} makes this business dress. Black tie means a bow tie."],
  },
  eveningWear: {
    plans: ["coffee"],
    cost: 25,
    category: "occasion",
    remedies: ["swap", "plain", "remove"],
    find: (a) => has(a, "type", "gown", "tie", "bowtie") || (isGarment(a) && a.fabric === "sequin"),
    gist: "{a} [is] too much for coffee",
    words: ["{a} [is] dressed for a bigger event than coffee, and will make the other person feel underdressed."],
  },
  gymOrBeach: {
    plans: ["dinner"],
    cost: 15,
    category: "occasion",
    remedies: ["swap"],
    find: (a) => dressiness(a) === SPORTY || isA(a, "shorts"),
    gist: "{a} won't do for a restaurant",
    words: ["{a} [is] more casual than most restaurants are at dinner."],
  },
  heelsAloft: {
    plans: ["long-flight"],
    cost: 15,
    category: "occasion",
    remedies: ["swap"],
    find: (a) => isHeeled(a) || a.type === "tallboots",
    gist: "{a} won't last a long flight",
    words: ["{a} [is] slow at security and hard to sit in for hours."],
  },
  noGive: {
    plans: ["long-flight"],
    cost: 12,
    category: "occasion",
    remedies: ["swap"],
    find: (a) => has(a, "type", "corset") || (a.part === "bottom" && (a.fabric === "leather" || a.shape === "pencil")),
    gist: "{a} [has] no give",
    words: ["{a} [has] no give, which you will feel by the third hour in a seat."],
  },
  coldCabin: {
    plans: ["long-flight"],
    cost: 10,
    category: "occasion",
    remedies: ["cover"],
    find: (a, clothes) => has(a, "sleeves", "nosleeve", "shortsleeve") && lacks(clothes, "outer"),
    gist: "there is nothing to put on over {a}",
    words: ["Cabins run cold, and there is nothing to put on over {a}."],
  },
} satisfies Record<string, PlanRule>;

const RULES: PlanRule[] = Object.values(PLAN_RULES);

/** One for each piece that breaks the plan, costliest first. */
export function breachesOf(plan: Plan | null, clothes: Clothes): Finding<PlanRule>[] {
  const rules = RULES.filter(({ plans }) => plans.includes(plan!));
  return clothes.pieces
    .flatMap((piece) => (isOffLimits(piece, clothes) ? [] : findingsOn(rules, piece, clothes).slice(0, 1)))
    .sort((x, y) => y.rule.cost - x.rule.cost);
}

export function markForPlan(plan: Plan, clothes: Clothes, suits: (occasion: Occasion) => number): number {
  const [own, relaxed] = [suits(PLAN_OCCASIONS[plan]), RELAXES_TO[plan]];
  const lift = relaxed ? Math.min(Math.max((suits(relaxed) - own) / 2, 0), MOST_LIFT) : 0;
  const cost = breachesOf(plan, clothes).reduce((sum, { rule }) => sum + rule.cost, 0);
  return (own + lift) * (1 - Math.min(cost, MOST_COST) / 100);
}
