import {
  CATEGORIES,
  FIELDS,
  MAIN_PARTS,
  OCCASIONS,
  scoresByCategory,
  takes,
  weightedSum,
  type Category,
  type Field,
  type Occasion,
  type Review,
} from "@outfit-rating/contract";
import { mean, sampleRankCorrelation, standardDeviation } from "simple-statistics";
import { passesFor } from "../server/src/stylist/outfit/lookAlikes";
import { showsOutfit, type Description, type Judged, type Ratings } from "./labels";

export type Figures = Record<string, number>;

type Reviews = Record<Occasion, Review>;
type Rated = { ratings: Ratings; reviews: Reviews };
type Described = { description: Description; reviews: Reviews };

const average = (values: (number | boolean)[]): number => (values.length ? mean(values.map(Number)) : NaN);
const scoreOf = (review: Review, category: Category): number => scoresByCategory(review.categories)[category];
const marksOf = (ratings: Ratings, occasion: Occasion): Record<Category, number> => ({
  ...ratings,
  occasion: ratings.suits[occasion],
});

function scoreFigures(rated: Rated[]): Figures {
  const correlation = (ours: (review: Review) => number, theirs: (marks: Record<Category, number>) => number): number =>
    average(
      OCCASIONS.map((occasion) =>
        sampleRankCorrelation(
          rated.map(({ reviews }) => ours(reviews[occasion])),
          rated.map(({ ratings }) => theirs(marksOf(ratings, occasion))),
        ),
      ),
    );
  const atFormal = (code: string): number =>
    average(
      rated
        .filter(({ ratings }) => ratings.dress_code === code)
        .map(({ reviews }) => scoreOf(reviews.formal, "occasion")),
    );
  const fitWhere = (counts: (flaw: string) => boolean): number =>
    average(rated.filter(({ ratings }) => counts(ratings.flaw)).map(({ reviews }) => scoreOf(reviews.everyday, "fit")));
  const totals = rated.map(({ reviews }) => OCCASIONS.map((occasion) => reviews[occasion].totalScore));
  return {
    ...Object.fromEntries(
      CATEGORIES.map((category) => [
        `${category} rank correlation`,
        correlation(
          (review) => scoreOf(review, category),
          (marks) => marks[category],
        ),
      ]),
    ),
    "total rank correlation": correlation((review) => review.totalScore, weightedSum),
    "black tie at formal": atFormal("black-tie"),
    "traditional dress at formal": atFormal("cultural-formal"),
    "fit score with no flaw": fitWhere((flaw) => flaw === "ok"),
    "fit score with a flaw": fitWhere((flaw) => flaw !== "ok"),
    "spread of totals": standardDeviation(totals.flat()),
    "outfits reaching 90": average(totals.map((own) => Math.max(...own) >= 90)),
  };
}

type Fact = { group: string; field: Field; labeled?: string; stated?: string };

/** A piece may be labeled with several trims, so they are counted apart. */
const SCORED_FIELDS = FIELDS.filter((field) => field !== "trim");

const groupOf = (field: Field): string =>
  ({ type: "types", color: "colors", pattern: "surfaces", fabric: "surfaces" })[field as string] ?? "wear";

function factsOf({ description: { pieces, extras }, reviews }: Described): Fact[] {
  const ours = reviews.everyday.pieces.map(({ details }) => details!);
  const main = MAIN_PARTS.flatMap((part) =>
    SCORED_FIELDS.map((field) => ({
      group: groupOf(field),
      field,
      labeled: pieces[part]?.[field],
      stated: ours.find((details) => details.part === part)?.[field],
    }))
      // Where the label could not see how a piece is worn, nothing is right or wrong.
      .filter(({ group, labeled }) => group !== "wear" || labeled || !pieces[part]),
  );
  const trims = MAIN_PARTS.map((part): Fact => {
    const stated = ours.find((details) => details.part === part)?.trim;
    const labeled = pieces[part]?.trims?.filter((trim) => takes({ part }, "trim", trim)) ?? [];
    return { group: "trims", field: "trim", stated, labeled: labeled.find((trim) => trim === stated) ?? labeled[0] };
  });
  const ourExtras = ours.flatMap(({ part, type }) => (part === "extra" ? type! : []));
  const match = (extra: string, among: string[]): string | undefined =>
    among.find((other) => passesFor("type", extra, other));
  const worn = extras.map((labeled) => ({ labeled, stated: match(labeled, ourExtras) }));
  const invented = ourExtras.filter((stated) => !match(stated, extras)).map((stated) => ({ stated }));
  return [
    ...main,
    ...trims,
    ...[...worn, ...invented].map((fact): Fact => ({ group: "extras", field: "type", ...fact })),
  ];
}

/** "Right" is a share of what is stated, and "seen" of what is labeled. */
function sightFigures(described: Described[]): Figures {
  const facts = described.flatMap(factsOf);
  const isRight = ({ field, labeled, stated }: Fact): boolean =>
    !!labeled && !!stated && passesFor(field, labeled, stated);
  const figures: Figures = {};
  for (const group of ["types", "colors", "wear", "surfaces", "trims", "extras"]) {
    const own = facts.filter((fact) => fact.group === group);
    const stated = own.filter((fact) => fact.stated);
    figures[`${group} right`] = average(stated.map(isRight));
    figures[`${group} exactly right`] = average(stated.map((fact) => fact.stated === fact.labeled));
    figures[`${group} seen`] = average(own.filter((fact) => fact.labeled).map(isRight));
  }
  return {
    ...figures,
    "style right": average(described.map(({ description, reviews }) => reviews.everyday.style === description.style)),
  };
}

function changeFigures(described: Described[]): Figures {
  const changes = described.flatMap(({ description, reviews }) =>
    OCCASIONS.map((occasion) => {
      const { firstChange, pieces } = reviews[occasion];
      const ours = pieces.find(({ id }) => id === firstChange)?.details?.part ?? firstChange;
      return { wanted: description.change[occasion], isRight: ours === description.change[occasion] };
    }),
  );
  const rightWhere = (counts: (wanted: string | null) => boolean): number =>
    average(changes.filter(({ wanted }) => counts(wanted)).map(({ isRight }) => isRight));
  return {
    "first change right": rightWhere(() => true),
    "piece to change found": rightWhere((wanted) => wanted !== null && wanted !== "all"),
    "left alone when right": rightWhere((wanted) => wanted === null),
  };
}

export function figuresOf(photos: Judged[]): Figures {
  const outfits = photos.filter(showsOutfit);
  const described = outfits.flatMap(({ description, reviews }) =>
    description && reviews ? { description, reviews } : [],
  );
  return {
    outfits: outfits.length,
    "outfits accepted": average(outfits.map(({ reviews }) => !!reviews)),
    "non-outfits refused": average(photos.filter(({ showsNoOutfit }) => showsNoOutfit).map(({ reviews }) => !reviews)),
    ...scoreFigures(outfits.flatMap(({ ratings, reviews }) => (ratings && reviews ? { ratings, reviews } : []))),
    ...sightFigures(described),
    ...changeFigures(described),
  };
}
