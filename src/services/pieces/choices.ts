import {
  choicesFor,
  colorWord,
  familyOf,
  FIELDS,
  PART_FIELDS,
  SWATCHES,
  TYPE_WORDS,
  type DetailChanges,
  type Details,
  type Field,
  type Guesses,
  type Part,
  type Piece,
  type PieceType,
} from "@outfit-rating/contract";
import { capitalized } from "../wording";
import { FIELD_LABELS, PART_LABELS, PLAIN_LABELS, VALUE_LABELS } from "./labels";

export type Choice = { label: string; changes: DetailChanges; selected: boolean; hex?: string };

/** One thing to ask about a piece. `likely` is offered at once, and `others` on request. */
export type Question = { title: string; likely: Choice[]; others: Choice[] };

const LIKELY = { type: 5, color: 6, missing: 6 };
/** How a piece is worn changes from day to day, so these are asked beside its type and color. */
const WEAR: Field[] = ["hem", "worn", "sleeves"];
/** The parts that the stylist can take for one another. */
const CLOTHES: Part[] = ["top", "outer", "onePiece", "bottom"];
const EASY_TO_MISS: Part[] = ["extra", "bag", "outer", "top", "bottom", "onePiece"];

/** Small, and often hidden or out of frame. */
const OFTEN_MISSED: PieceType[] = ["belt", "wrist", "necklace", "earrings", "glasses", "scarf"];

const unique = <Item>(items: (Item | undefined)[]): Item[] => [...new Set(items)].flatMap((item) => item ?? []);

const ask = (title: string, choices: Choice[], likely = choices.length): Question => ({
  title,
  likely: choices.slice(0, likely),
  others: choices.slice(likely),
});

/** The types of `part` that the outfit has room for. It holds one of each main part, and one of each extra. */
function freeTypes(part: Part, worn: Details[]): readonly PieceType[] {
  const taken = worn.filter((details) => details.part === part);
  if (part !== "extra") return taken.length > 0 ? [] : PART_FIELDS[part].type;
  return unique([...OFTEN_MISSED, ...PART_FIELDS.extra.type]).filter(
    (type) => !taken.some((details) => details.type === type),
  );
}

const typeChoice = (part: Part, type: PieceType, current?: PieceType): Choice => ({
  label: capitalized(TYPE_WORDS[type].noun),
  changes: { part, type },
  selected: type === current,
});

function askType(details: Details, guesses: Guesses, others: Details[]): Question {
  const { part, type: current } = details;
  const free = freeTypes(part, others);
  const related = free.filter((type) => TYPE_WORDS[type].family === familyOf(details));
  const own = unique([current, ...(guesses.type ?? []), ...related, ...free]).filter((type) => free.includes(type));
  const otherParts = CLOTHES.includes(part) ? CLOTHES.filter((each) => each !== part) : [];
  const choices = [
    ...own.map((type) => typeChoice(part, type, current)),
    ...otherParts.flatMap((each) => freeTypes(each, others).map((type) => typeChoice(each, type))),
  ];
  return ask(FIELD_LABELS.type, choices, LIKELY.type);
}

function askColor(details: Details, guesses: Guesses): Question {
  const choices = unique([details.color, ...(guesses.color ?? []), ...(choicesFor(details).color ?? [])]).map(
    (color) => ({
      label: capitalized(colorWord(color, details.part)),
      changes: { color },
      selected: color === details.color,
      hex: SWATCHES[color],
    }),
  );
  return ask(FIELD_LABELS.color, choices, LIKELY.color);
}

function askField(details: Details, field: Field): Question {
  const choice = (label: string, value: string | null): Choice => ({
    label,
    changes: { [field]: value },
    selected: value !== null && value === details[field],
  });
  const plain = details[field] && PLAIN_LABELS[field];
  const values: readonly string[] = choicesFor(details)[field] ?? [];
  return ask(FIELD_LABELS[field], [
    ...(plain ? [choice(plain, null)] : []),
    ...values.map((value) => choice(VALUE_LABELS[value] ?? capitalized(value), value)),
  ]);
}

const detailsOf = (pieces: Piece[]): Details[] => pieces.flatMap(({ details }) => details ?? []);

/** What can be corrected on one of an outfit's pieces, with the likeliest answers first. */
export function questionsAbout(
  { id, details, guesses = {} }: Piece,
  pieces: Piece[],
): Record<"main" | "finer", Question[]> {
  if (!details) return { main: [], finer: [] };
  const others = detailsOf(pieces.filter((piece) => piece.id !== id));
  const fields = FIELDS.filter((field) => field !== "type" && field !== "color" && choicesFor(details)[field]);
  const askEach = (asked: Field[]): Question[] => asked.map((field) => askField(details, field));
  return {
    main: [
      askType(details, guesses, others),
      askColor(details, guesses),
      ...askEach(WEAR.filter((field) => fields.includes(field))),
    ],
    finer: askEach(fields.filter((field) => !WEAR.includes(field))),
  };
}

/** The pieces that can be added, by part. What an outfit cannot do without comes first. */
export function missingPieces(pieces: Piece[]): Question[] {
  const worn = detailsOf(pieces);
  const needed: Part[] = worn.some(({ part }) => part === "onePiece") ? ["shoes"] : ["top", "bottom", "shoes"];
  return unique([...needed, ...EASY_TO_MISS])
    .map((part) =>
      ask(
        PART_LABELS[part],
        freeTypes(part, worn).map((type) => typeChoice(part, type)),
        LIKELY.missing,
      ),
    )
    .filter(({ likely }) => likely.length > 0);
}
