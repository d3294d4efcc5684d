import type { Phrase } from "../phrase";

export const TWEAK_PHRASES = {
  "now.tuck": {
    supportive: [
      "If {a.short} {a:is} untucked, try tucking {a:them} into {b.short} for a cleaner line.",
      "If you haven't already, tuck in {a} and see how the shape sharpens.",
      "If {a.short} {a:hangs} loose, a quick tuck at the front will do wonders.",
    ],
    balanced: [
      "If {a} {a:is} untucked, tuck {a:them} in to set a waistline.",
      "If {a.short} {a:hangs} over {b.short}, tuck at least the front.",
      "If it isn't done already, tuck {a.short} into {b}.",
    ],
    brutal: [
      "If {a.short} {a:is} untucked, tuck {a:them}. It's free.",
      "If {a.short} {a:is} roaming loose, return {a:them} to {b.short}.",
      "If you haven't tucked {a}, do. Four seconds. I'll wait.",
    ],
  },
  "now.frontTuck": {
    supportive: [
      "If {a.short} {a:hangs} loose, tuck just the front into {b.short} for an easy bit of shape.",
      "If there's enough length, try a little front tuck with {a}.",
    ],
    balanced: [
      "If {a} {a:covers} the top of {b.short}, tuck the front inch or two.",
      "If {a.short} {a:hangs} loose, fold the hem under so that it ends higher.",
    ],
    brutal: [
      "If {a.short} {a:is} just hanging there, tuck the front. Pretend it happened by itself.",
      "If {a} {a:is} untucked, shove the front in. Stylists charge for that.",
    ],
  },
  "now.rollSleeves": {
    supportive: [
      "If the sleeves of {a} are long and down, roll them twice for an easy finish.",
      "If {a.short} {a:has} long sleeves, a couple of neat rolls will look lovely.",
    ],
    balanced: [
      "If the sleeves of {a} are long, roll them in two flat turns.",
      "If {a.short} {a:has} full sleeves, roll them to just under the elbow.",
    ],
    brutal: [
      "If {a.short} {a:has} long sleeves, roll them. Look like you do things.",
      "If the sleeves of {a} are down, roll them. Evenly, please.",
    ],
  },
  "now.pushSleeves": {
    supportive: [
      "If the sleeves of {a} are down, push them up a little for an easier shape.",
      "If {a.short} {a:has} long sleeves, nudge them up and the whole look lightens.",
    ],
    balanced: [
      "If the sleeves of {a} are down, push them up to break the line.",
      "If {a.short} {a:has} full sleeves, push them up a few inches.",
    ],
    brutal: [
      "If the sleeves of {a} are down, shove them up. Instant personality.",
      "If {a.short} {a:has} long sleeves, push them up. Cheapest tailoring there is.",
    ],
  },
  "now.open": {
    supportive: [
      "If {a.short} {a:is} done up, wear {a:them} open so that {b} can show.",
      "If you've closed {a}, try {a:them} open for a longer line.",
    ],
    balanced: [
      "If {a} {a:is} closed, open {a:them} to show more of {b.short}.",
      "If {a.short} {a:is} fastened, wear {a:them} open for a vertical line.",
    ],
    brutal: [
      "If {a.short} {a:is} shut, open {a:them}. {b} {b:has} served enough time.",
      "If {a} {a:is} closed, open {a:them}. It's an outfit, not a vault.",
    ],
  },
  "now.fasten": {
    supportive: [
      "If {a} {a:fastens}, try one button done up for a neater shape.",
      "If {a.short} {a:is} open, see how {a:it} {a:looks} fastened at the middle.",
    ],
    balanced: [
      "If {a} {a:is} open, fasten {a:them} at the middle to sharpen the line.",
      "If {a.short} {a:has} buttons, close one while you stand.",
    ],
    brutal: [
      "If {a} {a:has} a button, use it. It's not a decoration.",
      "If {a.short} {a:is} flapping open, do up one button. One.",
    ],
  },
  "now.cuff": {
    supportive: [
      "If {a.short} bunch at the bottom, one neat cuff will show off {b}.",
      "If {a} run long, turn the hems up once above {b.short}.",
    ],
    balanced: [
      "If {a} bunch over {b.short}, cuff them once.",
      "If the hems of {a.short} touch {b}, turn them up an inch.",
    ],
    brutal: [
      "If {a.short} are puddling on {b}, cuff them.",
      "If {a} bunch at the bottom, cuff them. Accordions are for music.",
    ],
  },
  "now.leave": {
    supportive: ["Try it without {a}, and see how much lighter it feels.", "You could leave {a} behind for this one."],
    balanced: ["Leave {a} off.", "Go without {a} this time."],
    brutal: ["Give {a} the day off.", "{a} can stay home and think about things."],
  },
  "now.dropLayer": {
    supportive: ["Slip off {a} and let {b} take the lead.", "Try it without {a}, so that {b} can be seen."],
    balanced: ["Take off {a} and let {b} lead.", "Drop {a}; {b} {b:works} better alone."],
    brutal: ["Take off {a}. {b} can handle this.", "Remove {a} and free {b}."],
  },
  "now.hem": {
    supportive: [
      "Take a few steps in {a} to be sure the hem clears the floor.",
      "Try a stair or two in {a} before you go, so the hem won't surprise you.",
    ],
    balanced: [
      "Walk a few steps in {a} and check that the hem clears the floor.",
      "Test the hem of {a} on a stair before you leave.",
    ],
    brutal: [
      "Test {a} on some stairs now, while there are no witnesses.",
      "Check that the hem of {a} clears the floor. The venue has its own mop.",
    ],
  },
  "now.tie": {
    supportive: [
      "Snug up the knot of {a} and center it just before you walk in.",
      "Give {a} a last little straighten at the door.",
    ],
    balanced: [
      "Tighten the knot of {a} and center it in the collar.",
      "Check that {a} {a:hangs} straight, with the knot right up.",
    ],
    brutal: [
      "Center the knot of {a}. Everyone notices and nobody tells you.",
      "Check the knot on {a}. It drifts when unsupervised.",
    ],
  },
  "now.cleanShoes": {
    supportive: [
      "Give {a} a quick wipe before you go; it lifts everything.",
      "If {a} have any scuffs, a minute with a cloth will freshen the whole look.",
    ],
    balanced: ["Wipe down {a} before you leave.", "If {a} are scuffed, give them a minute with a cloth."],
    brutal: ["Wipe {a}. People look down.", "If {a} are scuffed, clean them. They're not a diary."],
  },
  "now.lightenBag": {
    supportive: [
      "If {a} {a:is} full, take a few things out so that {a:it} {a:keeps} {a:its} shape.",
      "If {a} {a:has} a long strap, try it a little shorter for a neater line.",
    ],
    balanced: [
      "If {a} {a:is} full, empty {a:them} by half so that {a:it} {a:holds} {a:its} shape.",
      "If the strap of {a} adjusts, shorten it a notch.",
    ],
    brutal: ["If {a} {a:is} stuffed, evict the receipts.", "If {a} {a:is} bulging, unpack. You're not moving house."],
  },
  "now.packBag": {
    supportive: [
      "Move whatever is in your pockets into {a}, and security will be a breeze.",
      "Keep your ticket and phone at the top of {a}, so your pockets stay flat.",
    ],
    balanced: [
      "Empty your pockets into {a} before security.",
      "Carry your phone and documents in {a}, so that the pockets lie flat.",
    ],
    brutal: [
      "Put your pocket clutter in {a} now, not at the front of the security line.",
      "Pockets into {a}. The line behind you says thanks.",
    ],
  },
  "now.lint": {
    supportive: [
      "Run a lint roller over {a}; dark fabric looks so rich when it's spotless.",
      "A quick brush will make {a} look brand new.",
    ],
    balanced: [
      "Go over {a} with a lint roller, since dark cloth shows everything.",
      "Brush down {a} before you leave.",
    ],
    brutal: ["Lint-roll {a}. Dark fabric keeps records.", "Brush {a}, unless the pet is meant to be part of the look."],
  },
  "now.steam": {
    supportive: [
      "If {a} {a:has} any creases, two minutes of steam will make {a:them} glow.",
      "If you spot a crease in {a}, a quick steam is all it takes.",
    ],
    balanced: [
      "If {a} {a:is} creased, steam {a:them} before you go.",
      "If there are fold lines in {a}, press them out.",
    ],
    brutal: [
      "If {a} {a:is} creased, introduce {a:them} to an iron.",
      "If there's a wrinkle in {a}, steam it. It won't \"fall out on the way.\"",
    ],
  },
  "now.settle": {
    supportive: [
      "Give {a} a little tug so that the seams sit straight.",
      "Smooth {a} down and straighten the seams just before you go.",
    ],
    balanced: [
      "Straighten the seams of {a} so that {a:it} {a:hangs} evenly.",
      "Settle {a} so that the seams and hem sit level.",
    ],
    brutal: ["Straighten {a}. Gravity can't do everything.", "Tug {a} until the seams point where the maker intended."],
  },
  "now.drape": {
    supportive: [
      "Smooth the folds of {a} just before you arrive, so that they fall evenly.",
      "Take a moment to settle {a}, so every fold sits where you want it.",
    ],
    balanced: [
      "Settle the folds of {a} so that they hang evenly.",
      "Check that {a} {a:hangs} level at the front and back.",
    ],
    brutal: [
      "Reset the folds of {a} on arrival. Car seats have no respect.",
      "Check the back of {a} too. People will see you leave.",
    ],
  },
  "now.moveTest": {
    supportive: [
      "Sit down once in {a} before you leave, and adjust anything that shifts.",
      "Check {a} from the side too, and smooth whatever has moved.",
    ],
    balanced: [
      "Sit and stand once in {a}, then fix whatever shifts.",
      "Check {a} from the side and back, and smooth what has moved.",
    ],
    brutal: [
      "Check {a} from the back. Everyone else will.",
      "Sit down in {a} once now, rather than finding out later.",
    ],
  },
} satisfies Record<string, Phrase>;
