// Why a piece is right for the occasion.
import { isBright, isDark, isMetallic } from "../../wardrobe/colors";
import {
  CASUAL,
  dressiness,
  has,
  isA,
  isGarment,
  isHeeled,
  isLoud,
  isShiny,
  NEAT,
  SMART,
  SPORTY,
} from "../../wardrobe/traits";
import { isTraditional, othersThan } from "../clothes";
import { FAIR, GOOD, isEvening, isFor, type Look } from "../look";
import type { PraiseRule } from "./rule";

export const OCCASION_PRAISE = {
  ceremonial: {
    category: "occasion",
    find: (a, look) =>
      a === look.upper &&
      (isTraditional(look) || a.type === "gown") &&
      isFor(look, "formal", "party") &&
      look.scores.occasion >= FAIR,
    gist: "{a} has all the ceremony it needs",
    words: ["{a} has the ceremony that {event} calls for."],
  },
  tailored: {
    category: "occasion",
    find(a, look) {
      const b = othersThan(look.garments, a).filter(
        (piece) => dressiness(piece) >= SMART && !isLoud(piece) && !isMetallic(piece),
      );
      return (
        isGarment(a) && dressiness(a) >= SMART && b.length > 0 && isFor(look, "work", "formal") && { b: b.slice(0, 2) }
      );
    },
    gist: "{a} with {b} is properly dressed",
    words: ["{a} with {b} has the polish that people expect at {event}."],
  },
  blazerOpenCollar: {
    category: "occasion",
    find: (a, look) => a.type === "blazer" && look.top?.neck === "collaropen" && isFor(look, "date", "party"),
    gist: "a blazer with an open collar is the right level",
    words: ["{a} over an open collar is smart without being stiff, the right level for {event}."],
  },
  smartWithCasual: {
    category: "occasion",
    find(a, look) {
      const b = look.garments.find((piece) => dressiness(piece) === CASUAL);
      return isGarment(a) && dressiness(a) === SMART && isFor(look, "date", "everyday", "work") && b && { b };
    },
    gist: "{a} [smartens] up {b}",
    words: ["{a} [smartens] up {b}: for {event}, that shows effort without looking formal."],
  },
  festiveFabric: {
    category: "occasion",
    find: (a, look) =>
      isGarment(a) && (isShiny(a) || has(a, "fabric", "lace", "sheer", "fur") || isMetallic(a)) && isEvening(look),
    gist: "{a} [is] made for the evening",
    words: ["{a.full} [is] in an evening fabric, so [it] [looks] chosen for {event}."],
  },
  ornament: {
    category: "occasion",
    find: (a, look) => a.trim === "embellished" && isEvening(look),
    gist: "the ornament on {a} is festive",
    words: ["The decorative work on {a} lifts [them] above daywear, as {event} invites."],
  },
  nightEdge: {
    category: "occasion",
    find: (a, look) => isGarment(a) && (a.type === "biker" || a.fabric === "leather") && isFor(look, "party", "date"),
    gist: "{a} [has] the edge for a night out",
    words: ["{a.full} [has] an after-dark edge that suits {event}."],
  },
  dressAndHeels: {
    category: "occasion",
    faint: true,
    find: (a, look) =>
      isA(a, "dress", "skirt") &&
      look.shoes &&
      isHeeled(look.shoes) &&
      isEvening(look) &&
      look.scores.occasion >= GOOD && { b: look.shoes },
    gist: "{a} with {b} looks dressed up",
    words: ["{a} with {b} is clearly dressed up, as {event} invites."],
  },
  officeHem: {
    category: "occasion",
    find: (a, look) => isA(a, "dress", "skirt") && has(a, "length", "knee", "midi") && isFor(look, "work"),
    gist: "{a} is an office length",
    words: ["{a} reaches the knee, a length that looks at home in a meeting."],
  },
  officePiece: {
    category: "occasion",
    faint: true,
    find: (a, look) => a.part !== "extra" && !isA(a, "coat", "heels") && dressiness(a) === SMART && isFor(look, "work"),
    gist: "{a} [means] business",
    words: ["{a} [sets] a professional tone for {event}."],
  },
  walkable: {
    category: "occasion",
    faint: true,
    find: (a, look) =>
      (isA(a, "sneakers") || has(a, "type", "loafers", "flats", "ankleboots", "workboots")) &&
      isFor(look, "travel", "everyday") && { b: look.lower },
    gist: "{a} will go the distance",
    words: [
      "{a} are flat and walkable, which is what counts most on {event}.",
      "{b} and {a} are easy to spend {event} in.",
    ],
  },
  layerToShed: {
    category: "occasion",
    faint: true,
    find: (a, look) => a.part === "outer" && isFor(look, "travel") && look.upper && { b: look.upper },
    gist: "{a} comes on and off as needed",
    words: ["{a} over {b} covers both a cold cabin and a warm terminal."],
  },
  softToSitIn: {
    category: "occasion",
    faint: true,
    find: (a, look) =>
      isGarment(a) && (dressiness(a) === SPORTY || isA(a, "sweater") || a.shape === "wide") && isFor(look, "travel"),
    gist: "{a} [is] easy to sit in",
    words: ["{a} [is] easy to sit in for hours."],
  },
  handsFree: {
    category: "occasion",
    faint: true,
    find: (a, look) => has(a, "type", "backpack", "crossbody") && isFor(look, "travel", "everyday"),
    gist: "{a} leaves your hands free",
    words: ["{a} leaves both hands free, which counts on {event}."],
  },
  afterDark: {
    category: "occasion",
    faint: true,
    find: (a, look) =>
      a === look.upper &&
      look.garments.every((piece) => isDark(piece) && piece.color !== "olive") &&
      isFor(look, "party", "date") && { b: look.garments.slice(0, 2) },
    gist: "the dark palette moves easily into the evening",
    words: ["The {b.color} of {b} moves easily into the evening, which suits {event}."],
  },
  shortAndFestive: {
    category: "occasion",
    faint: true,
    find: (a, look) =>
      isA(a, "dress", "skirt") &&
      (a.length === "mini" || a.neck === "bareshoulder") &&
      isFor(look, "party") && { how: a.length === "mini" ? "short hem" : "open neckline" },
    gist: "{a} is cut for a party",
    words: ["The {how} of {a} makes it a going-out piece, right for {event}."],
  },
  softForADate: {
    category: "occasion",
    faint: true,
    find: (a, look) =>
      has(a, "type", "sweater", "turtleneck", "cardigan", "blouse", "shirt") &&
      isFor(look, "date") &&
      !look.extras.suit &&
      !look.extras.tie &&
      look.lower && { b: look.lower },
    gist: "{a} is relaxed but considered",
    words: ["{a} with {b} is relaxed but considered, a good level for {event}."],
  },
  easyBasics: {
    category: "occasion",
    faint: true,
    find: (a, look) =>
      a === look.top &&
      isA(look.bottom, "pants", "shorts") &&
      look.outer?.type !== "blazer" &&
      look.pieces.every((piece) => dressiness(piece) <= NEAT && !isShiny(piece) && !isHeeled(piece)) &&
      !!a.type &&
      isFor(look, "everyday", "travel") &&
      look.scores.occasion >= FAIR && { b: look.bottom },
    gist: "{a} with {b} is easy all day",
    words: ["{a} with {b} is comfortable and needs no looking after, which is what {event} asks."],
  },
  festiveColor: {
    category: "occasion",
    faint: true,
    find: (a, look) =>
      isGarment(a) && (isBright(a) || isLoud(a)) && isFor(look, "party") && look.scores.occasion >= FAIR,
    gist: "{a} [is] festive",
    words: ["{a.colored} [is] bold enough to hold [its] own in a crowded room."],
  },
  heelsForTheEvening: {
    category: "occasion",
    faint: true,
    find: (a, look) => isHeeled(a) && isFor(look, "date", "party") && look.bottom && { b: look.bottom },
    gist: "{a} take it into the evening",
    words: ["{a.colored} take {b} from daytime to {event}."],
  },
  dateDress: {
    category: "occasion",
    faint: true,
    find: (a, look) => isA(a, "dress", "skirt") && a.type !== "gown" && isFor(look, "date"),
    gist: "{a} shows some effort",
    words: ["{a.full} shows that you made an effort, and is still relaxed enough for {event}."],
  },
  businessCasual: {
    category: "occasion",
    faint: true,
    find: (a, look) =>
      has(a, "type", "sweater", "turtleneck", "cardigan", "polo") &&
      has(look.bottom, "type", "trousers", "chinos", "pants") &&
      isFor(look, "work") && { b: look.bottom },
    gist: "{a} with {b} is business casual",
    words: ["{a.colored} with {b} is neat enough for a meeting and easy at a desk."],
  },
  downToEarth: {
    category: "occasion",
    faint: true,
    find: (a, look) =>
      a.type === "jeans" && isFor(look, "everyday") && (look.outer ?? look.top) && { b: look.outer ?? look.top },
    gist: "{a} keep it down to earth",
    words: ["{a.colored} keep {b.colored} down to earth for {event}."],
  },
  throwOn: {
    category: "occasion",
    faint: true,
    find: (a, look) =>
      has(a, "type", "dress", "jumpsuit", "overalls") && isFor(look, "everyday") && look.scores.occasion >= FAIR,
    gist: "{a} [is] an easy one-piece",
    words: ["{a.full} [is] a whole outfit in one piece, easy enough for errands and nice enough for lunch."],
  },
  warmDay: {
    category: "occasion",
    faint: true,
    find: (a, look) =>
      isA(a, "shorts", "skirt") &&
      !look.outer &&
      has(look.top, "sleeves", "nosleeve", "shortsleeve") &&
      isFor(look, "everyday") && { b: look.top },
    gist: "{a} and {b} suit a warm day",
    words: ["{a.colored} and {b} are cool and easy on a warm day."],
  },
  coldDay: {
    category: "occasion",
    faint: true,
    find: (a, look) =>
      has(a, "type", "overcoat", "trench", "parka", "puffer", "sweater", "cardigan") &&
      isFor(look, "everyday") &&
      (isA(look.bottom, "pants") || has(look.lower, "length", "midi", "maxi") || !!look.extras.tights),
    gist: "{a} suits a cool day",
    words: ["{a.colored} is warm and practical for a cool day out."],
  },
} satisfies Record<string, PraiseRule<Look>>;
