import type { FindingPhrase } from "../phrase";

export const ACCESSORY_WEAKNESS_PHRASES = {
  "accessories.noShoes": {
    gist: "there are no shoes yet",
    supportive: ["{a} {a:is} still waiting for shoes to finish the story."],
    balanced: ["With no shoes, {a} {a:looks} unfinished."],
    brutal: ["{a}, and no shoes. The outfit ends on a cliffhanger."],
  },
  "accessories.shoesBelow": {
    gist: "{a.short} are more casual than the clothes",
    supportive: [
      "{a} are a little more casual than {b.short}.",
      "{a} don't quite keep up with the polish of {b.short}.",
    ],
    balanced: ["{a} sit a level below {b.short}.", "{a} undercut the polish of {b.short}."],
    brutal: [
      "{b.short} made an effort. {a} did not get the message.",
      "{a} are heckling {b.short} from the cheap seats.",
    ],
  },
  "accessories.shoesAbove": {
    gist: "{a.short} are dressier than the clothes",
    supportive: [
      "{a} are a bit dressier than {b.short}, so they feel separate.",
      "{a} and {b.short} seem to have different plans.",
    ],
    balanced: ["{a} sit two levels above {b.short}.", "{a} are too formal for {b.short}."],
    brutal: [
      "{a} have dinner reservations. {b.short} {b:has} a couch.",
      "{a} are embarrassed to be seen with {b.short}.",
    ],
  },
  "accessories.backpack": {
    gist: "the backpack is more casual than the clothes",
    supportive: [
      "{a} {a:is} handy, but more casual than {b.short}.",
      "{a} {a:takes} a little polish away from {b.short}.",
    ],
    balanced: ["{a} {a:pulls} {b.short} down a level.", "{a} {a:is} too casual beside {b.short}."],
    brutal: ["{a} {a:turns} {b.short} into a school trip.", "{b.short} {b:says} grown-up. {a} {a:says} packed lunch."],
  },
  "accessories.tooMany": {
    gist: "{a.short} crowd each other",
    supportive: [
      "{a} are all nice, but together they crowd each other.",
      "With {a} all at once, no one piece gets to shine.",
    ],
    balanced: ["{a} compete, and none is the focus.", "There are too many extras, with {a} among them."],
    brutal: ["{a}. Was the drawer on fire?", "{a}: you're one item from being a gift shop."],
  },
  "accessories.tooFew": {
    gist: "there is barely an accessory to finish {a.short}",
    supportive: [
      "{a} could use one finishing touch.",
      "{a} {a:is} doing it all alone, with no accessory to help.",
      "I can hardly see an accessory, and {a} would love one.",
    ],
    balanced: [
      "{a} {a:has} no accessory to finish {a:them}.",
      "With little added, {a} {a:looks} unfinished.",
      "The outfit stops at {a}, with no detail to catch the eye.",
    ],
    brutal: [
      "{a}, and then you stopped. Accessories exist.",
      "With no accessories, {a} {a:is} a sentence with no punctuation.",
      "{a} came with the accessories sold separately.",
    ],
  },
  "accessories.unmatched": {
    gist: "{a} and {b} share no color",
    supportive: ["{a} and {b} aren't quite talking to each other.", "{a} and {b} each go their own way."],
    balanced: ["{a} and {b} share no color, so the finish looks unplanned.", "Nothing connects {a} to {b}."],
    brutal: ["{a} and {b} are not on speaking terms.", "{a} and {b} were hired by different departments."],
  },
  "accessories.plainNeckline": {
    gist: "no necklace finishes the neckline of {a.short}",
    supportive: [
      "{a} {a:has} room for a necklace, and I can't see one yet.",
      "A little something at the neckline would finish {a}.",
    ],
    balanced: [
      "No necklace shows, so the neckline of {a} has nothing added.",
      "{a} {a:has} no necklace to draw the eye up.",
    ],
    brutal: [
      "The neckline of {a} has a vacancy, and no necklace has applied.",
      "{a}, no necklace. Prime real estate, left empty.",
    ],
  },
  "accessories.noBelt": {
    gist: "no belt finishes {a.short}",
    supportive: [
      "{a} could use a little definition at the waistline.",
      "There's room for one more detail at the waistline of {a}.",
    ],
    balanced: ["Nothing finishes the waistline of {a}.", "With no belt in sight, {a} {a:has} no dividing line."],
    brutal: ["The waistline of {a} has been left unattended.", "{a}, no belt in sight. An unguarded border."],
  },
  "accessories.plainCollar": {
    gist: "no scarf breaks up {a}",
    supportive: [
      "{a} could use something soft at the collar, like a scarf.",
      "There's room for a scarf at the collar of {a}.",
    ],
    balanced: [
      "{a} {a:is} a large area of one color, with no scarf to break it up.",
      "No scarf draws the eye up to the collar of {a}.",
    ],
    brutal: [
      "{a} {a:is} a lot of wall with no picture on it.",
      "The collar of {a} is accepting applications from scarves.",
    ],
  },
  "accessories.noMetal": {
    gist: "no watch or bracelet sets off {a.short}",
    supportive: [
      "I can't see a watch or bracelet, and {a} would suit a touch of {metal}.",
      "{a} could use the glint of a watch or bracelet.",
    ],
    balanced: [
      "No watch or bracelet shows, so {a} {a:lacks} a small, bright detail.",
      "{a} {a:has} no watch or bracelet in sight to offset the cloth.",
    ],
    brutal: [
      "{a}, and no watch or bracelet in sight. Magpies are flying straight past.",
      "No watch, no bracelet. {a} {a:is} working without a crew.",
    ],
  },
  "accessories.lone": {
    gist: "{b.short} {b:has} to finish {a.short} almost alone",
    supportive: ["{b.short} {b:is} doing most of the finishing alone, and {a} could carry one more piece."],
    balanced: ["{b.short} {b:is} the main accessory, which leaves {a} lightly finished."],
    brutal: ["{b.short} {b:is} running the accessory department for {a} with no staff."],
  },
  "accessories.idleShoes": {
    gist: "{a.short} do little for {b.short}",
    supportive: [
      "{a} aren't adding as much to {b.short} as they could.",
      "{a} don't quite finish what {b.short} started.",
    ],
    balanced: ["{a} do little for {b.short}.", "{a} don't carry on the idea of {b.short}."],
    brutal: ["{a} are here because they were nearest the door.", "{a} contribute attendance and nothing else."],
  },
  "accessories.unfinished": {
    gist: "no accessory looks chosen for {a}",
    supportive: [
      "No accessory quite ties in with {a} yet.",
      "{a} could use one accessory that feels chosen for {a:them}.",
    ],
    balanced: [
      "No accessory picks up the color or mood of {a}.",
      "{a} {a:has} no accessory that looks chosen for {a:them}.",
    ],
    brutal: [
      "No accessory here is pulling its weight next to {a}.",
      "{a} asked the accessories for backup and got an intern.",
    ],
  },
  "accessories.couldFinish": {
    gist: "it could take a bolder accessory",
    supportive: [
      "{a} could easily carry a bolder accessory.",
      "{a} {a:leaves} room for one accessory that feels like your signature.",
    ],
    balanced: [
      "{a} could take one stronger accessory.",
      "The accessories stay quiet next to {a}, so {a:it} {a:has} no counterpoint.",
    ],
    brutal: [
      "{a} {a:is} one good accessory short of memorable.",
      "The accessories around {a} are fine. Nobody writes songs about fine.",
    ],
  },
} satisfies Record<string, FindingPhrase>;
