import type { FindingPhrase } from "../phrase";

export const COLOR_WEAKNESS_PHRASES = {
  "color.tooMany": {
    gist: "{a} all compete",
    supportive: [
      "{a} are each fun, but together it's hard to know where to look.",
      "With {a}, you've got three stars sharing one stage.",
    ],
    balanced: ["{a} make three strong colors, and none of them leads.", "Three accents compete: {a}."],
    brutal: ["{a}. Somewhere a box of crayons is missing its top row.", "{a} all grabbed the microphone at once."],
  },
  "color.clash": {
    gist: "{a} and {b} pull against each other",
    supportive: [
      "{a} and {b} are both strong, and they're tugging in different directions.",
      "{a} and {b} would each be happier with a quieter partner.",
    ],
    balanced: ["{a} and {b} compete, with nothing to link them.", "{a} and {b} are two strong colors that don't meet."],
    brutal: ["{a} and {b} are having a loud argument in public.", "{a} and {b} need separate lawyers."],
  },
  "color.rivalPatterns": {
    gist: "{a} and {b} compete",
    supportive: [
      "{a} and {b} are both asking for attention, so neither quite gets it.",
      "Two patterns is a lot to ask of {a} and {b}.",
    ],
    balanced: ["{a} and {b} compete, so neither pattern reads.", "With {a} next to {b}, the eye has nowhere to rest."],
    brutal: [
      "Adding {b} to {a} makes an eye test nobody booked.",
      "{a} and {b} are two radios playing different stations.",
    ],
  },
  "color.patternAndAccent": {
    gist: "{b} {b:competes} with {a}",
    supportive: ["{a} {a:is} already lively, so {b} {b:tips} it into busy.", "{b} {b:steals} a little focus from {a}."],
    balanced: [
      "{b} {b:adds} a strong color beside {a}, and the two compete.",
      "{a} and {b} are both focal points, and one is enough.",
    ],
    brutal: [
      "{a} {a:was} already shouting. Then {b} turned up with a drum.",
      "{a} and {b} both think they're the headliner.",
    ],
  },
  "color.busyPattern": {
    gist: "{a} {a:isn't} tied to anything else",
    supportive: [
      "{a} {a:is} doing a lot, and the rest hasn't quite caught up.",
      "{a} {a:feels} a little separate from everything else.",
    ],
    balanced: [
      "{a} {a:pulls} focus without connecting to the rest.",
      "The pattern on {a.short} takes over the palette.",
    ],
    brutal: ["{a} {a:is} doing a solo nobody requested.", "{a} {a:has} taken the rest of the outfit hostage."],
  },
  "color.stray": {
    gist: "{a} {a:has} nothing to connect to",
    supportive: [
      "{a} {a:is} a bit on {a:its} own, with nothing else picking up the color.",
      "The color of {a} could use a friend somewhere else in the look.",
    ],
    balanced: [
      "Nothing repeats the color of {a}, so {a:it} {a:looks} added on.",
      "{a} {a:stands} apart from the rest of the palette.",
    ],
    brutal: ["{a} wandered in from a different outfit.", "{a} {a:knows} nobody else at this party."],
  },
  "color.nearMiss": {
    gist: "{a} and {b} are close without matching",
    supportive: ["{a} and {b} are so close that they look like a near match.", "{a} and {b} blur together a little."],
    balanced: [
      "{a} and {b} are too close to contrast and too far apart to match.",
      "Putting {a} next to {b} reads as a missed match.",
    ],
    brutal: [
      "Wearing {a} with {b} says you got dressed with the lights off.",
      "{a} and {b} almost match, like a bad forgery.",
    ],
  },
  "color.allDark": {
    gist: "{a} merge into one block",
    supportive: [
      "{a} are both so dark that their details get a bit lost.",
      "With {a} this dark, the look could use a little light.",
    ],
    balanced: ["{a} merge into one dark block.", "Nothing lifts {a}, so the outfit reads flat."],
    brutal: ["{a}. The outfit has the tonal range of a cave.", "{a} have absorbed all available light."],
  },
  "color.drab": {
    gist: "no accent lifts {a}",
    supportive: [
      "{a} {a:is} easy on the eye, but nothing sparks yet.",
      "With {a} so neutral, the look is a bit quieter than it could be.",
    ],
    balanced: [
      "{a} {a:leaves} the palette with no focal point.",
      "Everything around {a} is neutral, and it reads flat.",
    ],
    brutal: ["{a} could put a spreadsheet to sleep.", "{a}, and not one color was consulted."],
  },
  "color.noThread": {
    gist: "no color links {a} to the rest",
    supportive: [
      "The colors around {a} haven't found a common thread yet.",
      "{a} could use more backup from the other colors.",
    ],
    balanced: ["No color links {a} to the rest.", "The palette around {a} looks unplanned."],
    brutal: ["The colors around {a} were drawn from a hat.", "{a} and the other colors have never been introduced."],
  },
  "color.couldEcho": {
    gist: "the {a.color} appears only once",
    supportive: [
      "The {a.color} of {a.bare} is too nice to use only once.",
      "{a} would love one little echo somewhere else.",
    ],
    balanced: [
      "The {a.color} of {a.bare} appears only once, so it isn't tied in.",
      "Nothing else picks up the {a.color} of {a.bare}.",
    ],
    brutal: [
      "{a} {a:is} the only {a.color} thing for miles. Lonely work.",
      "The {a.color} of {a.bare} is a solo act with no encore.",
    ],
  },
  "color.couldLift": {
    gist: "it is dark all over",
    supportive: [
      "With {a} so dark, one brighter touch would really show.",
      "{a} {a:is} sleek, with room for a little light.",
    ],
    balanced: [
      "With {a} this dark, the details will vanish in low light.",
      "Everything around {a} is dark, so there's no focal point.",
    ],
    brutal: ["{a}: stylish, and invisible to traffic.", "{a} {a:is} one dim room away from not being there."],
  },
  "color.safe": {
    gist: "it plays it safe",
    supportive: [
      "{a} {a:is} such a good base that {a:it} could carry a little color.",
      "There's room for one spark of color next to {a}.",
    ],
    balanced: ["{a} {a:plays} it safe: there's no accent to catch the eye.", "All neutral, {a} could take one accent."],
    brutal: ["{a}: competent, and allergic to color.", "{a} took no color risks, so no medals for bravery."],
  },
  "color.couldLink": {
    gist: "the colors could be linked more closely",
    supportive: ["The colors of {a} could be echoed a touch more.", "There's room to tie {a} in a little more."],
    balanced: [
      "The colors of {a} could carry further through the look.",
      "{a} could be linked more closely to the rest.",
    ],
    brutal: [
      "{a} could use one more ally in the color department.",
      "The colors around {a} coexist. They could try collaborating.",
    ],
  },
} satisfies Record<string, FindingPhrase>;
