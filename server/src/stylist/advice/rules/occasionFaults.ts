// Why a piece is wrong for the occasion. Of those that fit a piece, the first is the one that is said.
import type { Occasion, PieceType } from "@outfit-rating/contract";
import { isBright, isDark, isMetallic } from "../../wardrobe/colors";
import {
  baresShoulders,
  CASUAL,
  dressiness,
  has,
  isA,
  isGarment,
  isHeeled,
  isLoud,
  isShiny,
  NEAT,
  SPORTY,
} from "../../wardrobe/traits";
import { lacks, othersThan, type Worn } from "../clothes";
import { isEvening, isFor, type Look } from "../look";
import type { FaultRule } from "./rule";

const DRESSED_UP: Occasion[] = ["work", "date", "party", "formal"];

const SHINES: Partial<Record<string, string>> = { sequin: "Sequins are", satin: "Satin is", velvet: "Velvet is" };
const OUTDOOR_LAYERS: PieceType[] = ["parka", "puffer", "utility", "overshirt"];

/** A dressier garment that shows this piece up. */
const smarterThan = (a: Worn, { garments }: Look): Worn | undefined =>
  othersThan(garments, a)
    .filter((piece) => piece.type && dressiness(piece) > Math.max(dressiness(a), NEAT))
    .at(0);

/** At the office, a plain layer tones down whatever is under it. */
const isTonedDown = (a: Worn, look: Look): boolean => isFor(look, "work") && a === look.upper && !!look.outer?.plain;

export const OCCASION_FAULTS = {
  noShoes: {
    category: "accessories",
    evident: true,
    remedies: ["swap"],
    find: (a) => a.type === "barefoot",
    gist: "it still needs shoes",
    words: ["With {a.noun}, the outfit isn't finished yet."],
  },
  hatIndoors: {
    category: "accessories",
    evident: true,
    remedies: ["remove"],
    find: (a, look) => isA(a, "hat") && isFor(look, "work", "formal"),
    gist: "{a} [is] too informal",
    words: [
      "{a} [is] the first thing people will see, and [it] [reads] as off duty at {event}.",
      "{a} [belongs] outdoors. At {event} [it] [looks] like you aren't staying.",
    ],
  },
  sportswear: {
    category: "occasion",
    evident: true,
    remedies: ["swap"],
    find: (a, look) => dressiness(a) === SPORTY && a.type !== "slides" && isFor(look, ...DRESSED_UP),
    gist: "{a} [is] gym wear",
    words: [
      "{a} [is] gym wear, so at {event} [it] [looks] like you had no time to change.",
      "{a} [says] workout or couch, not {event}.",
    ],
  },
  beachShoes: {
    category: "occasion",
    evident: true,
    remedies: ["swap"],
    find: (a, look) =>
      isA(a, "sandals") && isFor(look, ...(a.type === "slides" ? DRESSED_UP : ["work" as const, "formal" as const])),
    gist: "{a} [is] too beachy",
    words: ["{a} [is] vacation footwear, too open and too casual for {event}."],
  },
  heelsOnTheMove: {
    category: "occasion",
    evident: true,
    remedies: ["swap"],
    find: (a, look) => isHeeled(a) && isFor(look, "travel"),
    gist: "{a} won't last the walking",
    words: [
      "{a} will hurt long before the gate: a travel day is mostly walking and standing in line.",
      "{a} [is] not made for terminals, stairs and hauling luggage.",
    ],
  },
  shorts: {
    category: "occasion",
    evident: true,
    remedies: ["swap"],
    find: (a, look) => isA(a, "shorts") && isFor(look, "work", "formal"),
    gist: "shorts don't pass at {event}",
    words: ["{a} are a day-off piece, and nothing worn above them makes shorts pass at {event}."],
  },
  gownByDay: {
    category: "occasion",
    evident: true,
    remedies: ["swap"],
    find: (a, look) => a.type === "gown" && isFor(look, "everyday", "work", "travel", "date"),
    gist: "{a} is far too dressy",
    words: ["{a} is eveningwear, far dressier than {event} calls for."],
  },
  midriff: {
    category: "occasion",
    evident: true,
    remedies: ["swap"],
    find: (a, look) => has(a, "hem", "cropped") && isFor(look, "work", "formal"),
    gist: "{a} [is] cropped",
    words: ["{a} [is] cropped above the waistband, which is too casual for {event}."],
  },
  shortHem: {
    category: "occasion",
    evident: true,
    remedies: ["lengthen", "swap"],
    find: (a, look) => has(a, "length", "mini") && isFor(look, "work", "formal"),
    gist: "{a} [is] too short for {event}",
    words: ["{a} [stops] well above the knee, which is shorter than is usual at {event}."],
  },
  bareShoulders: {
    category: "occasion",
    evident: true,
    remedies: ["cover", "swap"],
    find: (a, look) => baresShoulders(a) && lacks(look, "outer") && isFor(look, "work"),
    gist: "{a} [is] too bare for {event}",
    words: ["With nothing over [them], {a} [is] barer at the shoulders than most offices expect."],
  },
  graphic: {
    category: "occasion",
    evident: true,
    remedies: ["swap", "plain"],
    find: (a, look) => isGarment(a) && has(a, "pattern", "graphic", "camo") && isFor(look, "work", "formal"),
    gist: "the print on {a} is too casual",
    words: ["The print on {a} is what people will read first, and it is too casual for {event}."],
  },
  ripped: {
    category: "occasion",
    evident: true,
    remedies: ["unripped", "swap"],
    find: (a, look) => a.trim === "ripped" && isFor(look, "work", "formal"),
    gist: "the rips in {a} are too casual",
    words: ["The rips in {a} read as a day off, however neat the rest is."],
  },
  shineByDay: {
    category: "occasion",
    remedies: ["cover", "swap", "plain"],
    find: (a, look) =>
      isShiny(a) &&
      !(a === look.upper && look.outer) &&
      isFor(look, "work", "everyday", "travel") && { shine: SHINES[a.fabric!] },
    gist: "{a} [is] evening wear",
    words: ["{shine} for after dark, so {a.full} [looks] overdressed for {event}."],
  },
  seeThrough: {
    category: "occasion",
    remedies: ["cover", "swap", "plain"],
    find: (a, look) =>
      isGarment(a) &&
      has(a, "fabric", "sheer", "lace") &&
      !(a === look.upper && look.outer) &&
      isFor(look, "work", "travel"),
    gist: "{a} [is] too delicate",
    words: ["{a.full} [is] a delicate evening fabric, out of place for {event}."],
  },
  fur: {
    category: "occasion",
    remedies: ["swap"],
    find: (a, look) => (a.type === "furcoat" || a.fabric === "fur") && isFor(look, "work", "everyday", "travel"),
    gist: "{a} [is] too showy",
    words: ["{a} [is] big and showy, more of an entrance than {event} needs."],
  },
  sneakers: {
    category: "occasion",
    remedies: ["swap"],
    find: (a, look) => isA(a, "sneakers") && isFor(look, ...DRESSED_UP) && { b: smarterThan(a, look) },
    gist: "{a} are too casual",
    words: ["{a} pull {b} down to weekend level.", "{a} keep this at errand level, a step too casual for {event}."],
  },
  denim: {
    category: "occasion",
    remedies: ["swap"],
    find: (a, look) =>
      (has(a, "type", "jeans", "trucker") || a.fabric === "denim") &&
      (isFor(look, "work", "formal") || (isFor(look, "party") && !isDark(a))),
    gist: "denim is too casual here",
    words: ["{a} [is] everyday denim, which keeps the whole outfit too casual for {event}."],
  },
  loudPrint: {
    category: "occasion",
    remedies: ["cover", "plain", "swap"],
    find: (a, look) =>
      (isGarment(a) || a.pattern === "animal") && isLoud(a) && isFor(look, "work", "formal") && !isTonedDown(a, look),
    gist: "{a} [is] too loud for {event}",
    words: ["{a.colored} [is] louder than {event} expects: the pattern gets noticed before you do."],
  },
  toughLeather: {
    category: "occasion",
    remedies: ["swap"],
    find: (a, look) => isGarment(a) && (a.type === "biker" || a.fabric === "leather") && isFor(look, "work", "formal"),
    gist: "{a} [is] too tough for {event}",
    words: ["{a.full} [has] a night-out edge, where {event} wants cleaner tailoring."],
  },
  outdoorLayer: {
    category: "occasion",
    remedies: ["swap", "remove"],
    find: (a, look) => has(a, "type", ...OUTDOOR_LAYERS) && isFor(look, ...DRESSED_UP),
    gist: "{a} [is] too outdoorsy",
    words: ["{a} [is] practical outdoor gear, and [it] [sets] the tone for everything under [them]."],
  },
  shirtsleeves: {
    category: "occasion",
    remedies: ["cover"],
    find: (a, look) => isA(a, "shirt") && lacks(look, "outer") && isFor(look, "formal"),
    gist: "{a} needs a jacket",
    words: ["With no jacket over it, {a} looks like daywear, unfinished for {event}."],
  },
  collarless: {
    category: "occasion",
    remedies: ["swap", "cover"],
    find: (a, look) => has(a, "type", "tee", "tank", "sweatshirt") && isFor(look, "work", "formal"),
    gist: "{a} [is] too casual",
    words: ["{a} [has] no collar and no structure, so [it] [reads] as a day off at {event}."],
  },
  heavyBoots: {
    category: "occasion",
    remedies: ["swap"],
    find: (a, look) =>
      a.type === "workboots"
        ? isFor(look, ...DRESSED_UP)
        : isA(a, "boots") &&
          (isFor(look, "formal") || (isFor(look, "party") && !isHeeled(a) && isA(look.lower, "dress"))),
    gist: "{a} are too heavy",
    words: ["{a} are street shoes, heavier than {event} calls for."],
  },
  partyShoes: {
    category: "occasion",
    remedies: ["swap"],
    find: (a, look) => has(a, "type", "heelsandals", "wedges") && isFor(look, "work"),
    gist: "{a} are going-out shoes",
    words: ["{a} are going-out shoes. A plain closed pair looks more like business."],
  },
  heelsByDay: {
    category: "occasion",
    remedies: ["swap"],
    find: (a, look) => isHeeled(a) && isFor(look, "everyday"),
    gist: "{a} are a lot for errands",
    words: ["{a} make this dressier than a day of errands needs, and are a lot to walk in."],
  },
  awkwardShoes: {
    category: "occasion",
    remedies: ["swap"],
    find: (a, look) => (isA(a, "sandals") || a.type === "tallboots") && isFor(look, "travel"),
    gist: "{a} aren't travel shoes",
    words: ["{a} are awkward on a travel day, which wants a light, closed shoe with some cushion."],
  },
  bareOnTheMove: {
    category: "occasion",
    remedies: ["cover", "swap"],
    find: (a, look) =>
      isFor(look, "travel") &&
      (isA(a, "shorts") ||
        ((baresShoulders(a) || a.sleeves === "nosleeve" || a.hem === "cropped") && lacks(look, "outer"))),
    gist: "{a} will be cold on the plane",
    words: ["{a} [leaves] a lot uncovered for hours in a cold cabin."],
  },
  hemOnTheMove: {
    category: "occasion",
    remedies: ["swap"],
    find: (a, look) =>
      isFor(look, "travel") && (has(a, "length", "mini") || has(a, "shape", "pencil", "narrow") || a.type === "corset"),
    gist: "{a} won't be easy to sit in",
    words: ["{a} [is] hard to relax in through hours of sitting, bending and lifting bags."],
  },
  sweepingHem: {
    category: "occasion",
    remedies: ["shorten", "swap"],
    find: (a, look) => has(a, "length", "maxi") && isA(a, "dress", "skirt") && isFor(look, "travel"),
    gist: "{a} [is] too long to be practical",
    words: ["The long hem of {a} will catch on stairs and wheels, which is a nuisance for {event}."],
  },
  dayBag: {
    category: "accessories",
    remedies: ["swap", "remove"],
    find: (a, look) =>
      has(a, "type", "tote", "backpack", "briefcase")
        ? isEvening(look)
        : a.type === "handbag" && isFor(look, "party", "formal"),
    gist: "{a} is a daytime bag",
    words: ["{a} is a daytime bag, and makes it look as though you came straight from somewhere else."],
  },
  clutchOnTheMove: {
    category: "accessories",
    remedies: ["swap"],
    find: (a, look) => has(a, "type", "clutch", "handbag") && isFor(look, "travel"),
    gist: "{a} takes a hand you will need",
    words: ["{a} takes up a hand that you will need for luggage."],
  },
  casualHat: {
    category: "accessories",
    remedies: ["remove"],
    find: (a, look) => isA(a, "hat") && a !== look.hero && isFor(look, "date", "party"),
    gist: "{a} [keeps] it in daytime",
    words: ["{a} [is] a daytime piece, and [makes] the rest look less dressed up than it is."],
  },
  brimOnTheMove: {
    category: "accessories",
    remedies: ["remove"],
    find: (a, look) => a.type === "brimhat" && isFor(look, "travel", "everyday"),
    gist: "{a} will get in the way",
    words: ["{a} is one more thing to hold every time you sit down."],
  },
  stiffTie: {
    category: "accessories",
    remedies: ["remove"],
    find: (a, look) => has(a, "type", "tie", "bowtie") && isFor(look, "everyday", "date", "travel", "party"),
    gist: "{a} makes it stiff",
    words: ["{a} makes this more buttoned-up than {event} needs."],
  },
  socksShow: {
    category: "accessories",
    remedies: ["remove"],
    find: (a, { shoes }) => a.type === "socks" && isA(shoes, "heels", "sandals") && { b: shoes },
    gist: "the socks distract from {b}",
    words: ["{a} show with {b}, which cuts the line at the ankle and dresses them down."],
  },
  outdoorExtras: {
    category: "accessories",
    remedies: ["remove"],
    find: (a, look) => has(a, "type", "gloves", "sunglasses") && isFor(look, ...DRESSED_UP),
    gist: "{a} are for outside",
    words: ["{a} are for the way there. Kept on at {event}, they look standoffish."],
  },
  bigJewelry: {
    category: "accessories",
    remedies: ["remove"],
    find: (a, { upper }) => a.type === "bignecklace" && !!upper?.pattern && { b: upper },
    gist: "{a} competes with {b}",
    words: ["{a} sits on {b.colored}, and the two compete for attention."],
  },
  cozyKnit: {
    category: "occasion",
    remedies: ["swap"],
    find: (a, look) => (isA(a, "sweater") || a.type === "cardigan") && isFor(look, "party", "formal"),
    gist: "{a} [is] too cozy",
    words: ["{a} [is] cozy daywear, with none of the sharpness or shine that {event} asks for."],
  },
  coatOverIt: {
    category: "occasion",
    remedies: ["remove", "swap"],
    find: (a, look) => isA(a, "coat") && a.type !== "furcoat" && isFor(look, "party", "formal"),
    gist: "{a} hides the outfit",
    words: ["{a} is for getting there. Kept on, it is most of what people see."],
  },
  dayLength: {
    category: "occasion",
    remedies: ["lengthen", "swap"],
    find: (a, look) => isA(a, "dress", "skirt") && has(a, "length", "knee") && isFor(look, "formal"),
    gist: "{a} [is] a daytime length",
    words: ["{a} [ends] at the knee, a daytime length beside the long hems at {event}."],
  },
  sleeveless: {
    category: "occasion",
    remedies: ["cover", "swap"],
    find: (a, look) => a.sleeves === "nosleeve" && lacks(look, "outer") && isFor(look, "work"),
    gist: "{a} [is] too bare for {event}",
    words: ["Sleeveless and with nothing over [them], {a} [looks] more like a summer day off than {event}."],
  },
  brightAtWork: {
    category: "occasion",
    remedies: ["cover", "recolor", "swap"],
    find: (a, look) =>
      isGarment(a) &&
      ((isBright(a) && a.color !== "blue") || isMetallic(a)) &&
      isFor(look, "work") &&
      !isTonedDown(a, look),
    gist: "that much {a.color} is loud for {event}",
    words: ["{a.colored} [is] a lot of strong color for {event}."],
  },
  tooCasual: {
    category: "occasion",
    remedies: ["swap"],
    find: (a, look) =>
      a.part !== "extra" && a.type !== "jeans" && dressiness(a) <= CASUAL && isFor(look, ...DRESSED_UP),
    gist: "{a} [is] too casual",
    words: [
      "{a} [is] what you would wear on any day off, so [it] [doesn't] look chosen for {event}.",
      "{a} [keeps] this in daytime, a step too casual for {event}.",
    ],
  },
  daytimePattern: {
    category: "occasion",
    remedies: ["plain", "swap"],
    find: (a, look) => isGarment(a) && !!a.pattern && isFor(look, "formal"),
    gist: "the pattern on {a} is for daytime",
    words: ["The pattern makes {a.colored} daywear. Formal clothes are mostly plain."],
  },
  untailored: {
    category: "occasion",
    remedies: ["swap"],
    find: (a, look) => (a.type === "pants" || a.type === "chinos") && isFor(look, "party", "formal"),
    gist: "{a} aren't tailored",
    words: ["{a} are a casual cut, without the crease and drape that {event} calls for."],
  },
  officeShirt: {
    category: "occasion",
    remedies: ["cover", "swap", "recolor"],
    find: (a, look) =>
      a.type === "shirt" && !!a.color && !isDark(a) && !isShiny(a) && !isLoud(a) && isFor(look, "party"),
    gist: "{a} looks like daywear",
    words: ["{a.colored} looks like daywear, with nothing in it that says evening."],
  },
  dayDress: {
    category: "occasion",
    remedies: ["swap"],
    find: (a, look) =>
      isA(a, "dress") &&
      (has(a, "fabric", "knit", "denim") || has(a, "neck", "collaropen", "collarclosed")) &&
      isFor(look, "party", "formal"),
    gist: "{a} is a day dress",
    words: ["{a} is a day dress, with nothing in its cloth or cut that says evening."],
  },
} satisfies Record<string, FaultRule<Look>>;
