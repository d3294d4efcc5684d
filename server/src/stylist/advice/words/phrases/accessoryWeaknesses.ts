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
    gist: "too many extras compete",
    supportive: [
      "{a} are all nice, but together they crowd each other.",
      "With {a} all at once, no one piece gets to shine.",
    ],
    balanced: ["{a} compete, and none is the focus.", "There are too many extras, with {a} among them."],
    brutal: ["{a}. Was the drawer on fire?", "{a}: you're one item from being a gift shop."],
  },
  "accessories.tooFew": {
    gist: "there is barely an accessory in sight",
    supportive: [
      "{a} could use one finishing touch.",
      "{a} {a:is} doing it all alone, with no accessory to help.",
      "One small extra would make {a} feel more like you.",
    ],
    balanced: [
      "{a} {a:has} no accessory to finish {a:them}.",
      "With little added, {a} {a:looks} unfinished.",
      "The outfit stops at {a}, with no detail to catch the eye.",
    ],
    brutal: [
      "{a}, and then you just stopped.",
      "{a} {a:is} a sentence with no punctuation.",
      "{a} came with the accessories sold separately.",
    ],
  },
  "accessories.unmatched": {
    gist: "the bag and shoes don't relate",
    supportive: ["{a} and {b} aren't quite talking to each other.", "{a} and {b} each go their own way."],
    balanced: ["{a} and {b} share no color, so the finish looks unplanned.", "Nothing connects {a} to {b}."],
    brutal: ["{a} and {b} are not on speaking terms.", "{a} and {b} were hired by different departments."],
  },
  "accessories.plainNeckline": {
    gist: "the neckline has no focal point",
    supportive: [
      "The neckline of {a} has room for a little something.",
      "{a} {a:is} a lovely blank canvas up top, with nothing on it yet.",
    ],
    balanced: [
      "The neckline of {a} has no focal point.",
      "{a} {a:is} plain at the neckline, where the eye goes first.",
    ],
    brutal: [
      "The neckline of {a} is a billboard with no ad.",
      "Nothing is happening at the neckline of {a}. I waited.",
    ],
  },
  "accessories.noBelt": {
    gist: "nothing marks the waistline",
    supportive: [
      "{a} could use a little definition at the waistline.",
      "There's room for one more detail at the waistline of {a}.",
    ],
    balanced: ["Nothing finishes the waistline of {a}.", "With no belt in sight, {a} {a:has} no dividing line."],
    brutal: ["The waistline of {a} has been left unattended.", "{a}, no belt in sight. An unguarded border."],
  },
  "accessories.plainCollar": {
    gist: "{a.short} {a:has} nothing at the collar",
    supportive: [
      "{a} could use something soft at the collar.",
      "There's room for a bit of texture at the collar of {a}.",
    ],
    balanced: [
      "{a} {a:is} one large surface, with nothing at the collar to break it.",
      "The collar of {a} has no detail to draw the eye up.",
    ],
    brutal: ["{a} {a:is} a lot of wall with no picture on it.", "The collar of {a} is accepting applications."],
  },
  "accessories.noMetal": {
    gist: "no jewelry or watch catches the light",
    supportive: [
      "{a} could use a little glint of metal to catch the light.",
      "I can't see a watch or jewelry, and {a} would suit a touch of {metal}.",
    ],
    balanced: [
      "No watch or jewelry shows, so nothing catches the light against {a}.",
      "{a} {a:has} no metal in sight to offset the cloth.",
    ],
    brutal: [
      "Not a glint of metal near {a}. Magpies are flying straight past.",
      "{a}, and no watch or jewelry in sight. Were you robbed on the way?",
    ],
  },
  "accessories.idleShoes": {
    gist: "{a.short} add little",
    supportive: [
      "{a} aren't adding as much to {b.short} as they could.",
      "{a} don't quite finish what {b.short} started.",
    ],
    balanced: ["{a} do little for {b.short}.", "{a} don't carry on the idea of {b.short}."],
    brutal: ["{a} are here because they were nearest the door.", "{a} contribute attendance and nothing else."],
  },
  "accessories.unfinished": {
    gist: "no accessory stands out beside {a.short}",
    supportive: ["No accessory stands out beside {a} yet.", "{a} could use one accessory that really catches the eye."],
    balanced: ["No accessory gives {a} a focal point.", "Beside {a}, no accessory is strong enough to register."],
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
