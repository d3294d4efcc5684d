import type { FindingPhrase } from "../phrase";

export const COLOR_STRENGTH_PHRASES = {
  "color.accent": {
    gist: "{a} {a:stands} out against {b}",
    supportive: [
      "{a} {a:gets} to shine, because you kept {b} quiet.",
      "You picked one color to lead, and {a} {a:carries} it beautifully.",
      "{a} {a:is} a lovely hit of color against {b}.",
    ],
    balanced: [
      "{a} {a:is} the one accent, and {b} {b:gives} {a:them} room.",
      "{a} {a:supplies} the color while {b} {b:stays} neutral.",
      "One accent, placed well: {a} against {b}.",
    ],
    brutal: [
      "{a} {a:does} the talking, and {b} {b:knows} to shut up.",
      "One loud color, {a}, and no backup singers. Correct.",
      "{a} {a:wants} attention, and {b} wisely {b:lets} {a:them} have it.",
    ],
  },
  "color.muted": {
    gist: "{a} {a:adds} soft color beside {b}",
    supportive: ["{a} {a:adds} a gentle bit of color next to {b}.", "{a} {a:is} such a soft, easy shade with {b}."],
    balanced: [
      "{a} {a:is} muted enough to sit beside {b} like a neutral.",
      "{a} {a:adds} color to {b} without raising the volume.",
    ],
    brutal: [
      "{a} {a:is} a color, but a house-trained one. {b} {b:approves}.",
      "{a} brought color to {b} and used an indoor voice.",
    ],
  },
  "color.allBlack": {
    gist: "{a} read as one dark line",
    supportive: [
      "Keeping {a.short} both black looks sleek and sure of itself.",
      "You can't go far wrong with {a.short} in black, and you haven't.",
      "{a} melt into one polished line.",
    ],
    balanced: [
      "{a} read as one dark, sleek whole.",
      "With {a.short} both black, shape and texture do the work.",
      "Black on black makes {a.short} look like a set.",
    ],
    brutal: [
      "{a}. Nothing can clash if nothing is a color.",
      "{a.short} are both black. It's cheating, and it works.",
      "Black on black with {a.short}: no risks taken, no casualties.",
    ],
  },
  "color.deep": {
    gist: "{a.short} are both dark, so they read as one line",
    supportive: [
      "Keeping {a.short} both dark makes one sleek, calm line.",
      "The deep shades of {a.short} flow together beautifully.",
    ],
    balanced: [
      "{a.short} are both dark, so they read as one line.",
      "With {a.short} both dark, shape and texture do the work.",
    ],
    brutal: [
      "{a.short}, both dark. It's cheating, and it works.",
      "{a.short} agreed to keep the lights off. Very sleek.",
    ],
  },
  "color.matching": {
    gist: "{a} read as one piece",
    supportive: ["Matching {a.short} in {a.color} looks so intentional.", "{a} flow together like a set."],
    balanced: [
      "{a} match, so they read as one long line.",
      "Repeating {a.color} in {a.short} makes them look like a set.",
    ],
    brutal: [
      "{a.short}, both {a.color}. You committed, and I respect commitment.",
      "{a} came as a package deal, and it's a good one.",
    ],
  },
  "color.tonal": {
    gist: "{a} and {b} stay in one color family",
    supportive: [
      "{a} and {b} share a color family, so it all looks planned.",
      "Staying tonal with {a} and {b} feels calm and pulled together.",
    ],
    balanced: [
      "{a} and {b} are shades of one color, which reads as deliberate.",
      "{a} and {b} make a tonal look with no hard breaks.",
    ],
    brutal: [
      "{a} and {b} are clearly related, and for once the family gets along.",
      "{a} and {b}: you found one color and stuck to it. Discipline.",
    ],
  },
  "color.contrast": {
    gist: "{a} {a:makes} a crisp contrast with {b}",
    supportive: [
      "{a} {a:looks} so fresh against {b}.",
      "You've got lovely light and dark going with {a} and {b}.",
      "{b} {b:makes} {a} look extra crisp.",
    ],
    balanced: [
      "Setting {a} against {b} gives clean, readable contrast.",
      "{b} {b:anchors} the look and {a} {a:lifts} it.",
      "Light against dark keeps {a} and {b} distinct.",
    ],
    brutal: [
      "{a} against {b}: light on dark. The oldest trick there is, and it still works.",
      "{a} against {b}: hard to get wrong, and you didn't.",
      "{a} {a:is} the light switch that {b} needed.",
    ],
  },
  "color.neutrals": {
    gist: "{a} and {b} are neutrals that get along",
    supportive: [
      "{a} and {b} are easy neutrals that really suit each other.",
      "There's a quiet confidence in pairing {a} with {b}.",
      "{a} and {b} give you a calm base that always works.",
    ],
    balanced: [
      "{a} and {b} are neutrals that sit together without effort.",
      "Pairing {a} with {b} keeps the palette quiet and coherent.",
      "Nothing competes: {a} and {b} are both neutrals.",
    ],
    brutal: [
      "{a} and {b}. Safe as a savings account, and it pays off.",
      "{a} and {b} will never start a fight. Or a conversation, but fine.",
      "Neutral on neutral with {a} and {b}. Switzerland would be proud.",
    ],
  },
  "color.leadAndFoil": {
    gist: "{b} {b:supports} the stronger color of {a}",
    supportive: ["{b} {b:is} a lovely soft partner for the richer color of {a}."],
    balanced: ["{a} {a:has} the stronger color, and {b} {b:supports} it."],
    brutal: ["{a} {a:brings} the color, and {b} {b:has} the manners not to compete."],
  },
  "color.neighbors": {
    gist: "{a} and {b} are neighboring hues",
    supportive: [
      "{a} and {b} are close cousins in color, and they glow together.",
      "Putting {a} with {b} is brave, and the shades flow nicely.",
    ],
    balanced: [
      "{a} and {b} are near each other on the color wheel, so they blend.",
      "{a} and {b} are related hues: rich, not noisy.",
    ],
    brutal: [
      "Wearing {a} with {b} should be a problem. Irritatingly, it isn't.",
      "{a} and {b} live next door on the color wheel and actually get along.",
    ],
  },
  "color.boldPair": {
    gist: "{a} and {b} play off each other",
    supportive: [
      "Wearing {a} with {b} is a bold call, and you pull it off.",
      "{a} and {b} bring out the best in each other.",
    ],
    balanced: [
      "{a} and {b} are far enough apart to sharpen each other.",
      "Setting {a} against {b} reads as deliberate color blocking.",
    ],
    brutal: [
      "Wearing {a} with {b} is a gamble. The house lost.",
      "{a} and {b} had every reason to fight, and chose peace.",
    ],
  },
  "color.statement": {
    gist: "the strong color of {a} carries the look",
    supportive: [
      "{a} {a:is} a gorgeous sweep of color with nothing in the way.",
      "You let {a} be the whole story, and the color is up to it.",
    ],
    balanced: [
      "{a} {a:makes} one clear statement in one color.",
      "One strong color, uninterrupted, gives {a} {a:its} impact.",
    ],
    brutal: [
      "{a} {a:has} one thing to say and {a:says} it loudly. Good.",
      "Nobody is going to miss {a}, and for once that's a compliment.",
    ],
  },
  "color.canvas": {
    gist: "{a} {a:makes} a calm, quiet base",
    supportive: [
      "{a} {a:gives} you a calm, easy base that any accent would suit.",
      "There's something so assured about the quiet shade of {a}.",
    ],
    balanced: ["{a} {a:is} a quiet base that any accent can sit against.", "The quiet color of {a} lets the cut show."],
    brutal: [
      "{a}: a quiet color, with very few ways to get it wrong.",
      "{a} {a:refuses} to take part in any color drama. Wise.",
    ],
  },
  "color.framedPattern": {
    gist: "{b} {b:gives} {a} room to stand out",
    supportive: [
      "{a} {a:gets} to be the fun part, with {b} keeping things calm.",
      "Pairing {a} with {b} lets the pattern really sing.",
      "You gave {a} a quiet partner in {b}, and it shows.",
    ],
    balanced: [
      "{b} {b:gives} {a} a plain backdrop, so the pattern reads clearly.",
      "{a} {a:is} the one busy piece, grounded by {b}.",
      "{a} {a:brings} the interest and {b} {b:steadies} it.",
    ],
    brutal: [
      "{a} {a:is} a lot, so it's lucky {b} came as the designated driver.",
      "{b} {b:is} the responsible adult next to {a}.",
      "{a}, supervised by {b}. Acceptable.",
    ],
  },
  "color.pickedUp": {
    gist: "{b} {b:repeats} a color from {a}",
    supportive: [
      "{b} {b:picks} up a color from {a}, which is such a smart touch.",
      "You echoed {a} with {b}, and it ties everything together.",
    ],
    balanced: [
      "{b} {b:repeats} a color from {a}, which links the two.",
      "{a} and {b} share a color, so the pattern looks placed.",
    ],
    brutal: [
      "{b} {b:matches} a color in {a}. Either skill or luck; take the credit.",
      "{b} actually read the memo from {a}.",
    ],
  },
  "color.patternMix": {
    gist: "{a} and {b} mix without blurring",
    supportive: [
      "Mixing {a} with {b} takes nerve, and it's paying off.",
      "{a} and {b} make a playful mix that holds together.",
    ],
    balanced: ["{a} and {b} mix without blurring into each other.", "Two patterns, {a} and {b}, and both still read."],
    brutal: [
      "{a} and {b} together should need a permit. Granted.",
      "Two patterns at once, {a} and {b}, and nobody got hurt.",
    ],
  },
  "color.patternLeads": {
    gist: "{a} {a:brings} all the interest it needs",
    supportive: [
      "{a} {a:brings} so much life all on {a:its} own.",
      "You let {a} set the colors, and that's all it takes.",
    ],
    balanced: ["{a} {a:sets} the palette, so nothing else has to.", "The colors within {a} are already balanced."],
    brutal: [
      "{a} came with the colors already matched. Smart outsourcing.",
      "{a} did the color work for you. Send a thank-you note.",
    ],
  },
  "color.patternFocus": {
    gist: "the design on {a} is the focal point",
    supportive: [
      "The design on {a} gives the eye one fun place to land.",
      "{a} {a:adds} interest without needing more color.",
    ],
    balanced: [
      "The design on {a} is the single focal point.",
      "{a} {a:supplies} the interest, so the other colors can stay simple.",
    ],
    brutal: [
      "{a} {a:is} the only thing talking, so at least we can hear {a:them}.",
      "One design, on {a}, and no heckling from the rest.",
    ],
  },
  "color.echo": {
    gist: "the {a.color} repeats in {a.short} and {b.short}",
    supportive: [
      "{a} {a:echoes} {b}, a small thing that makes it all look thought through.",
      "Matching {a} to {b} ties the look together so neatly.",
      "It's a lovely touch that {a} and {b} match.",
    ],
    balanced: [
      "{a} {a:repeats} the color of {b}, which ties the outfit together.",
      "{a} and {b} match, so the eye travels through the look.",
      "Repeating {a.color} in {a.short} and {b.short} looks deliberate.",
    ],
    brutal: [
      "{a} and {b} match. Evidence of planning, noted.",
      "{a} and {b} clearly spoke before leaving the house.",
      "{a} {a:matches} {b}, so someone here owns a mirror.",
    ],
  },
  "color.settled": {
    gist: "the other colors make room for {a}",
    supportive: ["The colors around {a} sit happily together.", "You've kept the colors easy around {a}."],
    balanced: ["Nothing in the palette competes with {a}.", "The colors hold together around {a}."],
    brutal: ["No color here is attacking {a}. Take the win.", "The colors around {a} have agreed to a ceasefire."],
  },
} satisfies Record<string, FindingPhrase>;
