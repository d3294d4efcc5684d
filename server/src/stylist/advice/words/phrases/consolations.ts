import type { Phrase } from "../phrase";

export const CONSOLATION_PHRASES = {
  "keep.rightIdea": {
    supportive: [
      "{a} {a:is} the right idea for {event}, so you've got a start.",
      "Hold on to {a}: {a:it} {a:is} heading the right way.",
    ],
    balanced: ["{a} {a:is} the piece closest to {event}.", "{a} {a:points} in the right direction for {event}."],
    brutal: ["{a} at least {a:knows} where you're going.", "{a} may stay. {a:it} {a:was} trying."],
  },
  "keep.elsewhere": {
    supportive: [
      "{a} would be lovely for {other}, so keep this one in mind.",
      "You've got a good outfit for {other} here in {a}.",
    ],
    balanced: ["{a} would suit {other} well.", "For {other}, {a} would be on target."],
    brutal: ["{a} would do fine for {other}. Wrong day, that's all.", "Good news: {a} {a:works} for {other}."],
  },
  "keep.staple": {
    supportive: [
      "{a} {a:goes} with almost anything, so {a:it} {a:is} easy to build on.",
      "You've got a really useful basic in {a}.",
    ],
    balanced: ["{a} {a:is} a neutral that you can rebuild around.", "{a} will go with whatever you change."],
    brutal: ["{a} {a:is} innocent in all this.", "{a} did nothing wrong and may stay."],
  },
  "keep.start": {
    supportive: ["{a} {a:gives} you something real to build on.", "You've got a starting point in {a}."],
    balanced: ["{a} {a:is} a workable starting point.", "{a} can anchor a stronger version of this."],
    brutal: ["{a} can be salvaged.", "There's a future for {a}, in different company."],
  },
  "keep.bestPart": {
    supportive: ["With {a}, the {part} side is closest to working, so build on that."],
    balanced: ["The {part} side of {a} needs the least work, so change it last."],
    brutal: ["With {a}, the {part} side is the least of your problems."],
  },
} satisfies Record<string, Phrase>;
