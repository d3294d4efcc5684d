import { totalScore } from "@outfit-rating/contract";
import { consolations } from "./findings/consolations";
import { findStrengths, findWeaknesses } from "./findings/find";
import { EXCELLENT, MISMATCH, POOR, TELLING, type Finding, type Weakness } from "./findings/rule";
import { addAccessory, addFocus } from "./fixes/additions";
import type { Fix } from "./fixes/fix";
import { moveTest, tweaksFor } from "./fixes/tweaks";
import { overlaps, type Garment } from "./look/garment";
import type { Look } from "./look/look";
import { garmentsIn, subjectOf, type Line } from "./words/line";

export type AnsweredWeakness = Weakness & { fix: Fix };

/** What a review will say, before it has a voice. */
export type Plan = {
  /** Every strength that no listed weakness contradicts, most important first. */
  merits: Finding[];
  strengths: Line[];
  weaknesses: AnsweredWeakness[];
  /** The weaknesses' answers in their order, then the rest. */
  suggestions: Fix[];
};

const mostStrengths = (total: number): number => (total >= 80 ? 4 : total >= POOR ? 3 : 2);
const mostWeaknesses = (total: number): number => (total >= EXCELLENT ? 1 : total >= 72 ? 2 : 3);

/** A category's second weakness needs evidence of more than this weight. */
const SECOND_FAULT = 0.6;

const shareAny = (some: Garment[], others: Garment[]): boolean => some.some((a) => others.some((b) => overlaps(a, b)));

/** Two fixes clash when they are the same, or when one removes a garment that the other is about. */
const clashes = (fix: Fix, other: Fix): boolean =>
  shareAny(fix.removes, garmentsIn(other.cast)) || shareAny(other.removes, garmentsIn(fix.cast)) || fix.id === other.id;

function chooseWeaknesses(look: Look, total: number): AnsweredWeakness[] {
  const found = findWeaknesses(look);
  const chosen: AnsweredWeakness[] = [];

  const faults = found.filter(({ mild }) => !mild);
  // A verdict that leads with a mismatch needs that weakness listed, and answered, before any other.
  const mismatch =
    look.scores.occasion < MISMATCH ? faults.filter(({ category }) => category === "occasion").slice(0, 1) : [];
  for (const weakness of new Set([...mismatch, ...faults])) {
    const siblings = chosen.filter(({ category }) => category === weakness.category);
    const isRepeat = chosen.some(({ topic }) => topic === weakness.topic);
    if (isRepeat || siblings.length >= (weakness.weight > SECOND_FAULT ? 2 : 1)) continue;
    const fix = weakness.fixes.find((candidate) => !chosen.some((other) => clashes(candidate, other.fix)));
    if (fix && chosen.length < mostWeaknesses(total)) chosen.push({ ...weakness, fix });
  }
  if (chosen.length > 0 || total >= EXCELLENT) return chosen;
  // A total under EXCELLENT has a category under it, and each category has a mild finding for any outfit.
  const mild = found.find(({ weight }) => weight >= TELLING) ?? found.reduce((a, b) => (b.weight > a.weight ? b : a));
  return [{ ...mild, fix: mild.fixes[0]! }];
}

function contradicts(strength: Finding, weakness: AnsweredWeakness): boolean {
  if (strength.topic === weakness.topic) return true;
  const praised = subjectOf(strength.cast);
  const faulted = strength.category === weakness.category && !weakness.mild ? garmentsIn(weakness.cast) : [];
  // Praise for an accessory is hollow beside advice to replace it.
  return shareAny(praised, strength.category === "accessories" ? [...faulted, ...weakness.fix.removes] : faulted);
}

function chooseStrengths(look: Look, total: number, merits: Finding[], weaknesses: AnsweredWeakness[]): Line[] {
  const distinct = merits.filter(({ topic }, index) => merits.findIndex((other) => other.topic === topic) === index);
  const isFirst = (finding: Finding): boolean =>
    distinct.find(({ category }) => category === finding.category) === finding;
  const telling = distinct.filter(({ weight }) => weight >= TELLING);
  // Each category gets a line before any gets two.
  const chosen = [...telling.filter(isFirst), ...telling.filter((finding) => !isFirst(finding))].slice(
    0,
    mostStrengths(total),
  );
  const faulted = weaknesses.flatMap(({ cast, fix }) => [...garmentsIn(cast), ...fix.removes]);
  const reserves = [
    ...distinct.filter((finding) => finding.weight < TELLING && isFirst(finding)),
    ...consolations(look, faulted),
  ];
  const needed = (total < POOR ? 1 : 2) - chosen.length;
  return [...distinct.filter((finding) => chosen.includes(finding)), ...reserves.slice(0, Math.max(needed, 0))];
}

function chooseSuggestions(look: Look, weaknesses: AnsweredWeakness[]): Fix[] {
  const chosen = weaknesses.map(({ fix }) => fix);
  const leaving = chosen.flatMap(({ removes }) => removes);
  const isNew = (fix: Fix): boolean => !chosen.some(({ id }) => id === fix.id);
  const stays = ({ cast }: Fix): boolean => !shareAny(garmentsIn(cast), leaving);
  const nextTweak = (): Fix | undefined => tweaksFor(look).filter(isNew).find(stays);
  // Even an outfit that has to go gets a change for right now, in case it is worn anyway.
  if (!chosen.some(({ effort }) => effort === "now")) chosen.push(nextTweak() ?? tweaksFor(look)[0] ?? moveTest(look));
  if (chosen.length < 2) chosen.push((look.extras.length < 2 && addAccessory(look)) || nextTweak() || addFocus(look));
  return chosen;
}

export function planReview(look: Look): Plan {
  const total = totalScore(look.scores);
  const weaknesses = chooseWeaknesses(look, total);
  const merits = findStrengths(look).filter((merit) => !weaknesses.some((weakness) => contradicts(merit, weakness)));
  return {
    merits,
    strengths: chooseStrengths(look, total, merits, weaknesses),
    weaknesses,
    suggestions: chooseSuggestions(look, weaknesses),
  };
}
