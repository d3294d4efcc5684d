import { PLAN_OCCASIONS } from "@outfit-rating/contract";
import { describe, expect, test } from "vitest";
import { settle } from "../../outfit/settle";
import { wearing } from "../../testing/wearing";
import { readLook } from "../look";
import { say } from "../words/say";
import { ACCESSORY_PRAISE } from "./accessoryPraise";
import { COLOR_PRAISE } from "./colorPraise";
import { FIT_PRAISE } from "./fitPraise";
import { OCCASION_FAULTS } from "./occasionFaults";
import { OCCASION_PRAISE } from "./occasionPraise";
import { OCCASION_TOUCHES } from "./occasionTouches";
import { PLAN_RULES } from "./plans";
import { RESERVATIONS } from "./reservations";
import { STYLE_PRAISE } from "./stylePraise";
import { STYLING_FAULTS } from "./stylingFaults";
import { TOUCHES } from "./touches";

const marked = (mark) => ({
  marks: {
    fit: mark,
    color: mark,
    accessories: mark,
    suits: { everyday: mark, date: mark, travel: mark, formal: mark },
  },
});
const styled = (style) => ({ style: { [style]: 0.9 } });
const flawed = (flaw) => ({ flaw: { [flaw]: 0.9 } });

/** Each example is an outfit whose first piece the rule speaks of, a near miss that it must not, and the occasion or plan. */
function examples(name, rules, mark, table) {
  const findOn = (rule, pieces, where = "everyday", overrides) => {
    const outfit = settle(wearing(pieces, { ...marked(mark), ...overrides }));
    const look = readLook(outfit, PLAN_OCCASIONS[where] ?? where, where);
    const a = look.pieces.find(({ type }) => type === pieces.split(",")[0].split(" ").at(-1));
    const found = rule.find(a, look);
    return (
      found &&
      [...rule.words, rule.gist ?? [], rule.joke ?? []]
        .flat()
        .map((way) => ({ look, way, cast: { ...(found === true ? {} : found), a } }))
    );
  };

  describe(name, () => {
    test("every rule has an example", () => expect(Object.keys(table).sort()).toEqual(Object.keys(rules).sort()));

    test.each(Object.keys(table))("%s", (key) => {
      const [hit, miss, where, overrides] = table[key];
      const ways = findOn(rules[key], hit, where, overrides);
      expect(ways).toBeTruthy();
      for (const { look, way, cast } of ways) expect(say(look, { words: [way], cast }).text).toMatch(/^[^{}[\]]+$/);
      expect(findOn(rules[key], miss, where, "flaw" in (overrides ?? {}) && hit === miss ? {} : overrides)).toBeFalsy();
    });
  });
}

examples("plans", PLAN_RULES, 60, {
  bridalWhite: ["white gown", "white floral dress", "wedding"],
  hatOn: ["orange cap", "headwrap", "interview"],
  weekendWear: ["white tee", "white tee, navy blazer", "interview"],
  tooBare: ["cami", "cami, blazer", "interview"],
  notFloorLength: ["knee dress", "maxi dress", "black-tie"],
  daySuit: ["beige blazer", "navy blazer", "black-tie"],
  necktie: ["tie", "bowtie", "black-tie"],
  eveningWear: ["sequin dress", "jeans", "coffee"],
  gymOrBeach: ["shorts", "jeans", "dinner"],
  heelsAloft: ["pumps", "loafers", "long-flight"],
  noGive: ["leather pants", "joggers", "long-flight"],
  coldCabin: ["shortsleeve tee", "shortsleeve tee, cardigan", "long-flight"],
});

examples("occasion faults", OCCASION_FAULTS, 60, {
  noShoes: ["barefoot", "sandals"],
  hatIndoors: ["beanie", "headwrap", "work"],
  sportswear: ["hoodie", "sweater", "date"],
  beachShoes: ["slides", "sandals", "date"],
  heelsOnTheMove: ["heelboots", "ankleboots", "travel"],
  shorts: ["shorts", "chinos", "work"],
  gownByDay: ["gown", "dress"],
  midriff: ["cropped tee", "cropped blazer", "work"],
  shortHem: ["mini skirt", "knee skirt", "work"],
  bareShoulders: ["tank", "tank, blazer", "work"],
  graphic: ["graphic tee", "stripe tee", "work"],
  ripped: ["ripped jeans", "jeans", "work"],
  shineByDay: ["sequin skirt", "tweed skirt", "work"],
  seeThrough: ["sheer blouse", "blouse", "work"],
  fur: ["furcoat", "overcoat", "work"],
  sneakers: ["sneakers, trousers", "loafers, trousers", "work"],
  denim: ["jeans", "chinos", "party"],
  loudPrint: ["animal blouse", "stripe blouse", "work"],
  toughLeather: ["biker", "leather loafers", "work"],
  outdoorLayer: ["parka", "trench", "party"],
  collarless: ["tee", "polo", "work"],
  heavyBoots: ["workboots", "ankleboots", "party"],
  partyShoes: ["heelsandals", "pumps", "work"],
  heelsByDay: ["pumps", "flats"],
  awkwardShoes: ["tallboots", "sneakers", "travel"],
  hemOnTheMove: ["pencil skirt", "midi aline skirt", "travel"],
  sweepingHem: ["maxi skirt", "midi skirt", "travel"],
  dayBag: ["backpack", "clutch", "party"],
  clutchOnTheMove: ["clutch", "crossbody", "travel"],
  casualHat: ["cap", "headwrap", "date"],
  brimOnTheMove: ["brimhat", "cap", "travel"],
  stiffTie: ["tie", "scarf", "date"],
  socksShow: ["socks, sandals", "socks, laceups"],
  outdoorExtras: ["sunglasses", "glasses", "date"],
  bigJewelry: ["bignecklace, floral blouse", "bignecklace, blouse"],
  cozyKnit: ["sweater", "shirt", "party"],
  coatOverIt: ["overcoat", "blazer", "party"],
  dayLength: ["knee dress", "maxi dress", "formal"],
  sleeveless: ["nosleeve dress", "nosleeve dress, cardigan", "work"],
  brightAtWork: ["orange trousers", "blue jeans", "work"],
  daytimePattern: ["dots trousers", "trousers", "formal"],
  untailored: ["chinos", "trousers", "formal"],
  officeShirt: ["lightblue shirt", "black shirt", "party"],
  dayDress: ["knit dress", "satin dress", "party"],
  bareOnTheMove: ["tank", "tank, cardigan", "travel"],
  shirtsleeves: ["shirt", "shirt, blazer", "formal"],
  tooCasual: ["tee", "blouse", "party"],
});

examples("styling faults", STYLING_FAULTS, 50, {
  tailOut: ["untucked shirt, trousers", "tucked shirt, trousers", "formal"],
  poolingHems: ["pooling trousers, laceups", "toshoe trousers, laceups"],
  baggy: ["loose tee", "regular tee"],
  patternsCompete: ["floral shirt, check trousers", "check shirt, check trousers"],
  colorsCompete: ["red shirt, green trousers", "red shirt, blue jeans"],
  gymShoesWithTailoring: ["runners, trousers", "runners, joggers"],
  roomyOverRoomy: ["loose tee, wide jeans", "loose tucked tee, wide jeans"],
  strayColor: ["red sneakers, gray tee", "red sneakers, red tee"],
});

examples("reservations", RESERVATIONS, 50, {
  manyColors: ["red tee, olive chinos, blue sneakers, yellow cap", "red tee, navy chinos, blue sneakers"],
  allDark: ["navy tee, black jeans", "white tee, black jeans"],
  unansweredAccent: ["red tee, black jeans", "red tee, red sneakers"],
  busyPattern: ["print shirt", "shirt"],
  allNeutral: ["gray tee, beige chinos", "gray tee, red chinos"],
  rumpled: ["shirt", "shirt", "work", flawed("rumpled")],
  bulky: ["puffer", "puffer", "work", flawed("bulky")],
  choppy: ["tunic, shorts", "tunic, shorts", "work", flawed("choppy")],
  tight: ["fitted shirt", "loose shirt", "work", flawed("tight")],
  noWaist: ["untucked tee, jeans", "tucked tee, jeans"],
  shapeless: ["straight dress", "straight dress, belt"],
  loudHosiery: ["red tights", "black tights"],
  onlyShoes: ["black sneakers, gray tee", "orange sneakers, gray tee"],
  heavyBoots: ["black ankleboots, white dress", "black ankleboots, black dress"],
});

examples("color praise", COLOR_PRAISE, 80, {
  hardAndSoft: ["biker, sheer skirt", "biker, jeans"],
  printLeads: ["floral shirt, white jeans", "floral shirt, check trousers"],
  patternsMix: ["stripe tee, floral skirt", "stripe tee, skirt"],
  shine: ["sequin skirt, tee", "sequin skirt, satin cami"],
  colorRepeats: ["red tee, red sneakers", "black tee, black sneakers"],
  onePop: ["red tee, black jeans", "red tee, green chinos"],
  textureInOneColor: ["black lace blouse, black trousers", "black lace blouse, white trousers"],
  oneColor: ["black tee, black jeans", "black tee, jeans"],
  tonal: ["cream sweater, beige chinos", "cream sweater, navy chinos"],
  earthTones: ["olive utility, brown chinos", "olive utility, brown chinos, pink tee"],
  boldPair: ["pink shirt, green trousers", "pink shirt, gray trousers"],
  lightAndDark: ["white shirt, navy trousers", "white shirt, gray trousers"],
  withDenim: ["gray tee, blue jeans", "gray tee, blue chinos"],
  accessoryPop: ["red pumps, gray dress", "red pumps, burgundy dress"],
  colorOnEarth: ["green sweater, camel trousers", "green sweater, gray trousers"],
  coolTones: ["lightblue shirt, gray trousers", "lightblue shirt, beige trousers"],
  doubleDenim: ["blue trucker, blue jeans", "blue trucker, pink jeans"],
  twoColors: [
    "beige trench, black tee, black jeans, black loafers",
    "beige trench, white tee, black jeans, black loafers",
  ],
  lightOnLight: ["lightblue shirt, white chinos", "lightblue shirt, navy chinos"],
  onlyPattern: ["navy floral dress", "navy floral dress, check blazer"],
  neutralAnchors: ["floral pants, floral shirt, black overcoat", "floral pants, red overcoat"],
  neutralFrames: ["red dress, black pumps", "red dress, green pumps"],
  patternWithColor: ["stripe tee, red skirt", "stripe tee, black skirt"],
  neutralPalette: ["gray tee, beige chinos", "gray tee, beige chinos, red sneakers"],
  solidSweep: ["green dress", "green dots dress"],
  bookends: ["white sneakers, white tee, blue jeans", "white sneakers, white tee, cream jeans"],
  ownCharacter: ["navy sweater", "navy loafers"],
  blackSharpens: ["lightblue dress, black heelboots", "navy dress, black heelboots"],
  breaksUpBlack: ["black dress, gray pumps", "black dress, red pumps"],
  darkBase: ["black jeans, yellow tee", "black jeans, navy tee"],
  strongColor: ["red tee, jeans", "red tee, green chinos"],
});

examples("fit praise", FIT_PRAISE, 80, {
  suit: ["blazer, trousers, suit", "blazer, trousers"],
  draped: ["draped blazer", "open blazer"],
  slimOverWide: ["wide trousers, fitted tee", "wide trousers, loose untucked tee"],
  roomyOverSlim: ["loose sweater, skinny jeans", "loose sweater, wide jeans"],
  belted: ["dress, belt", "dress"],
  longLayer: ["long open trench, jeans", "long closed trench, jeans"],
  croppedLayer: ["cropped biker, dress", "hip biker, dress"],
  blazerStructure: ["blazer, tee", "cardigan, tee"],
  ruffles: ["ruffle blouse", "blouse"],
  pleats: ["pleated skirt", "aline skirt"],
  swing: ["aline skirt", "pencil skirt"],
  column: ["narrow dress", "full dress"],
  tucked: ["tucked tee, jeans", "tee, jeans"],
  rolledSleeves: ["pushed shirt", "fullsleeve shirt"],
  cropped: ["cropped tee, jeans", "untucked tee, jeans"],
  relaxedOnPurpose: ["loose tee, wide jeans", "loose tee, skinny jeans"],
  highNeckUnder: ["turtleneck, blazer", "turtleneck"],
  jumpsuit: ["jumpsuit", "mini jumpsuit"],
  wideLegs: ["wide trousers", "wide pooling trousers"],
  ankleHem: ["cuffed jeans, loafers", "cuffed jeans"],
  longSweep: ["maxi dress", "knee dress"],
  bareNeckline: ["bareshoulder dress", "bareshoulder dress, blazer"],
  openLayer: ["open trucker, tee", "closed trucker, tee"],
  closeCut: ["straight jeans, tee", "straight pooling jeans, tee"],
  shortAndCovered: ["mini skirt, fullsleeve sweater", "mini skirt, nosleeve tank"],
  openCollar: ["collaropen shirt", "collarclosed shirt"],
  fittedTop: ["fitted tee, jeans", "regular tee, jeans"],
  easyTop: ["loose shirt, jeans", "regular shirt, jeans"],
  shortHem: ["mini dress, pumps", "mini dress"],
  closedLayer: ["closed trench, jeans", "open trench, jeans"],
  traditionalDrape: ["maxi traditional", "knee traditional"],
  sleeveless: ["nosleeve dress", "nosleeve dress, blazer"],
  beltedCoat: ["closed trench, belt", "open trench, belt"],
  longCoat: ["knee overcoat, skinny jeans", "hip overcoat, skinny jeans"],
  easyUntucked: ["untucked tee, jeans", "tucked tee, jeans"],
  shift: ["straight dress", "flared dress"],
  kneeHem: ["knee skirt", "knee trench"],
});

examples("accessory praise", ACCESSORY_PRAISE, 80, {
  accent: ["animal clutch, black dress", "animal clutch, green dress"],
  bootsToughen: ["workboots, dress", "workboots, jeans"],
  sneakersRelax: ["sneakers, trousers", "sneakers, jeans"],
  shoesLiftDenim: ["loafers, jeans", "sneakers, jeans"],
  statementNecklace: ["bignecklace, dress", "necklace, dress"],
  tie: ["tie, shirt", "scarf, shirt"],
  beltMatchesShoes: ["brown belt, brown loafers", "black belt, brown loafers"],
  bagMatchesShoes: ["brown tote, brown loafers", "tote, loafers"],
  headwrap: ["navy headwrap, blue tunic", "red headwrap, blue tunic"],
  hat: ["brimhat, dress", "headwrap, dress"],
  scarf: ["scarf, trench", "gloves, trench"],
  necklaceInNeckline: ["necklace, vneck tee", "necklace, crew tee"],
  tightsIntoShoes: ["tights, black pumps, skirt", "tights, white pumps, skirt"],
  warmLeather: ["brown loafers, navy chinos", "brown loafers, black jeans"],
  metallic: ["gold clutch, dress", "yellow clutch, dress"],
  echo: ["white sneakers, white tee", "white sneakers, gray tee"],
  beltFinishes: ["belt, shirt, chinos", "belt, dress"],
  jewelry: ["earrings, dress", "gloves, dress"],
  shoesContrast: ["black loafers, cream chinos", "black loafers, navy chinos"],
  darkShoesGround: ["black flats, floral dress", "white flats, floral dress"],
  bothEcho: ["black tote, black loafers, black tee", "black tote, black loafers, white tee"],
  tonesWith: ["camel tote, brown blazer", "camel tote, navy blazer"],
  eveningClutch: ["clutch, dress", "tote, dress", "party"],
  workBag: ["tote", "floral tote", "work"],
  quietShoes: ["beige pumps, floral dress", "beige pumps, gray dress"],
  whiteSneakers: ["white sneakers, jeans", "black sneakers, jeans"],
  bootsUnderSlim: ["ankleboots, skinny jeans", "ankleboots, wide jeans"],
  properShoes: ["loafers, chinos", "loafers, joggers"],
  summerSandals: ["sandals, shorts", "sandals, jeans"],
  sunglasses: ["sunglasses, tee", "glasses, tee"],
  heelsSharpen: ["pumps, trousers", "flats, trousers"],
});

examples("occasion praise", OCCASION_PRAISE, 80, {
  ceremonial: ["traditional", "dress", "formal"],
  tailored: ["shirt, trousers", "shirt, jeans", "work"],
  smartWithCasual: ["blazer, jeans", "blazer, trousers", "date"],
  festiveFabric: ["velvet blazer", "tweed blazer", "party"],
  ornament: ["embellished dress", "ruffle dress", "party"],
  nightEdge: ["biker", "trucker", "party"],
  dressAndHeels: ["dress, pumps", "dress, sneakers", "date"],
  officeHem: ["knee skirt", "mini skirt", "work"],
  officePiece: ["blazer", "cardigan", "work"],
  walkable: ["sneakers, jeans", "pumps, jeans", "travel"],
  layerToShed: ["cardigan, tee", "sweater", "travel"],
  softToSitIn: ["joggers", "skinny jeans", "travel"],
  handsFree: ["backpack", "handbag", "travel"],
  afterDark: ["black shirt, black jeans", "black shirt, white jeans", "party"],
  softForADate: ["sweater, chinos", "hoodie, chinos", "date"],
  shortAndFestive: ["mini dress", "midi dress", "party"],
  blazerOpenCollar: ["blazer, collaropen shirt", "blazer, collarclosed shirt", "date"],
  festiveColor: ["red dress", "gray dress", "party", { marks: { suits: { party: 80 } } }],
  heelsForTheEvening: ["pumps, jeans", "flats, jeans", "date"],
  dateDress: ["dress", "gown", "date"],
  businessCasual: ["sweater, chinos", "sweater, shorts", "work"],
  downToEarth: ["jeans, blouse", "trousers, blouse"],
  throwOn: ["dress", "gown"],
  warmDay: ["shorts, shortsleeve tee", "shorts, fullsleeve sweater"],
  coldDay: ["parka, jeans", "parka, shorts"],
  easyBasics: ["tee, jeans", "satin cami, jeans"],
});

examples("style praise", STYLE_PRAISE, 80, {
  workwear: ["workboots, trucker", "pumps, trucker", "everyday", styled("rugged")],
  preppy: ["loafers, polo", "loafers, hoodie", "everyday", styled("preppy")],
  tailored: ["laceups, blazer", "sneakers, blazer", "everyday", styled("classic")],
  tough: ["ankleboots, biker", "ankleboots, cardigan", "everyday", styled("edgy")],
  street: ["sneakers, hoodie", "loafers, hoodie", "everyday", styled("street")],
  athletic: ["runners, leggings", "runners, trousers", "everyday", styled("sporty")],
  weekend: ["sneakers, jeans", "sneakers, gown", "everyday", styled("basic")],
});

examples("occasion touches", OCCASION_TOUCHES, 60, {
  press: ["shirt", "shirt", "work", flawed("rumpled")],
  layerForTheCabin: ["shortsleeve tee", "shortsleeve tee, cardigan", "travel"],
  flatsForWalking: ["pumps, jeans", "loafers, jeans"],
  loseTheTie: ["tie", "scarf", "date"],
  sleekerShoes: ["sneakers, chinos", "loafers, chinos", "date"],
  eveningBag: ["tote", "clutch", "date"],
  darkerDenim: ["lightblue jeans", "navy jeans", "party"],
  travelBag: ["handbag", "backpack", "travel"],
  softerPants: ["skinny jeans", "joggers", "travel"],
  blazerOn: ["shirt", "shirt, cardigan", "work"],
  carryOn: ["hoodie", "hoodie, backpack", "travel"],
  hatOff: ["brimhat, sunglasses", "brimhat, glasses", "date"],
  bridal: ["white gown", "red gown", "formal"],
  relaxTheSuit: ["blazer, suit, laceups", "blazer, suit, sneakers"],
  neaterTop: ["tee, chinos", "shirt, chinos", "date"],
  tailoredLegs: ["jeans, shirt", "trousers, shirt", "work"],
  openTheCoat: ["closed overcoat", "closed overcoat, headwrap", "date"],
  wrapForTheCabin: ["bomber", "bomber, scarf", "travel"],
  someShine: ["black dress", "black sequin dress", "party"],
});

examples("touches", TOUCHES, 70, {
  tuck: ["loose untucked tee, jeans", "loose untucked tee, jeans, headwrap"],
  beltTheDress: ["straight dress", "straight dress, belt"],
  beltTheTuck: ["chinos, tucked shirt, brown loafers", "chinos, tucked shirt, brown loafers, belt"],
  pushSleeves: ["fullsleeve shirt", "fullsleeve shirt, headwrap"],
  cuff: ["straight toshoe jeans, sneakers", "straight cuffed jeans, sneakers"],
  earrings: ["black dress", "black dress, earrings", "party"],
  scarfOfColor: ["gray overcoat", "gray overcoat, red tote"],
  skimmingHem: ["pooling trousers", "ankle trousers"],
  jacketOverIt: ["nosleeve dress", "nosleeve dress, cardigan"],
  fineNecklace: ["vneck dress", "vneck dress, necklace", "date"],
  collarUnderKnit: ["crew sweater", "vneck sweater", "work"],
  eveningClutch: ["dress", "dress, shoulder", "party"],
  echoTheAccent: ["red pumps, gray dress", "red pumps, red dress"],
  dayBag: ["brown loafers", "brown loafers, tote"],
  onePointOfColor: ["gray sweater, black jeans", "red sweater, black jeans"],
  matchTheLeathers: ["brown belt, black loafers", "brown belt, camel loafers"],
  oneFewer: ["brimhat, necklace, belt, tote", "brimhat, scarf, belt, tote"],
  pickUpThePrint: ["floral dress", "floral dress, tote"],
  lighterShoes: ["black heelboots, white dress", "black heelboots, white dress, biker", "date"],
  scarfForTheCoat: ["green overcoat", "green overcoat, scarf"],
  pocketSquare: ["blazer, trousers, suit", "blazer, jeans", "formal"],
});
