import type { Phrase } from "../phrase";

export const INSIGHT_PHRASES = {
  "silhouette.narrow": {
    supportive: [
      "The outline of {a.short} is fuller on top and tapers down. A straighter cut below would give you a softer, more even line to play with.",
      "{a.short} {a:narrows} toward the floor, which means that roomy layers on top will always balance well.",
    ],
    balanced: [
      "The outline of {a.short} is a V: wide above, narrow at the knee. A straight cut below would turn it into a column.",
      "{a.short} {a:tapers} toward the floor, so the outline can take more volume on top.",
    ],
    brutal: [
      "The outline of {a.short} is an ice cream cone: wide above, narrow below. Go straighter below if you'd like a second shape.",
      "{a.short} {a:tapers} like a carrot. Useful: it means you can pile volume on top.",
    ],
  },
  "silhouette.straight": {
    supportive: [
      "The outline of {a.short} runs straight, like a column. It's a calm shape that would love one wider or cropped piece now and then.",
      "{a.short} {a:keeps} about the same width all the way down. A long open layer would suit that straight line.",
    ],
    balanced: [
      "The outline of {a.short} is a column, about even from top to knee. One wide or cropped piece would add contrast.",
      "{a.short} {a:holds} one width from top to knee. A long open layer would extend that line.",
    ],
    brutal: [
      "The outline of {a.short} is a column. Dependable, like most columns. One wide or cropped piece would give it a plot.",
      "{a.short} {a:goes} straight down, like an elevator. A long open layer would ride along nicely.",
    ],
  },
  "silhouette.wide": {
    supportive: [
      "The outline of {a.short} opens out toward the hem, like an A. Short, neat layers on top will always suit that shape.",
    ],
    balanced: ["The outline of {a.short} is an A, with its width low down. Keep any layer on top short and close."],
    brutal: ["The outline of {a.short} is a capital A. Keep layers on top short, or it becomes a capital rectangle."],
  },
  "silhouette.longLayer": {
    supportive: [
      "{a.short} {a:falls} to around the knee or lower, so {a:it} {a:draws} the whole outline. One color underneath makes that line even longer.",
    ],
    balanced: [
      "{a.short} {a:reaches} about the knee or lower and {a:sets} the outline. One color underneath extends that line.",
    ],
    brutal: [
      "{a.short} {a:is} long enough to be the whole silhouette. Keep what's underneath to one color and let {a:them} govern.",
    ],
  },
  "silhouette.shortLayer": {
    supportive: [
      "{a.short} {a:ends} high, so the lower half gets the long line. High-rise pieces will always pair well with {a:them}.",
    ],
    balanced: [
      "{a.short} {a:ends} near the waistline, about a third of the way down. High-rise pieces keep that split clean.",
    ],
    brutal: ["{a.short} {a:clocks} out near the waistline. Pair {a:them} with a high rise, or mind the gap."],
  },
  "silhouette.highBreak": {
    supportive: [
      "{a.short} {a:meets} {b.short} about a third of the way down, the split that stylists love. A short jacket would keep it.",
    ],
    balanced: [
      "{a.short} and {b.short} split the outfit into one third and two thirds. A cropped layer would keep that ratio.",
    ],
    brutal: [
      "{a.short} and {b.short} split one third to two thirds. Painters use that rule. Don't bury it under a mid-length jacket.",
    ],
  },
  "silhouette.lowBreak": {
    supportive: [
      "{a.short} {a:meets} {b.short} about halfway down, which feels relaxed. Moving that line up would make the lower half look longer.",
    ],
    balanced: [
      "{a.short} and {b.short} split the outfit about in half. A higher break would give the lower half a longer line.",
    ],
    brutal: [
      "{a.short} and {b.short} split the outfit fifty-fifty, like a divorce. Raise the break and somebody wins.",
    ],
  },
  "silhouette.framed": {
    supportive: [
      "{a.short} {a:draws} the outline here. Worn open, {a:it} {a:gives} you two long lines; closed, one calm block.",
      "The outline follows {a.short}. A slim, quiet layer underneath will always let that shape show.",
    ],
    balanced: [
      "{a.short} {a:sets} the outline: two vertical lines when open, one block when closed.",
      "{a.short} {a:decides} the outline, so keep what goes under {a:them} close and flat.",
    ],
    brutal: [
      "{a.short} {a:is} the silhouette; the rest are tenants. Open gives two long lines, closed gives a block.",
      "{a.short} {a:runs} the outline. Anything bulky underneath counts as a coup.",
    ],
  },
  "silhouette.twoBlocks": {
    supportive: [
      "{a.short} and {b.short} make two blocks. The higher they meet, the longer the lower line will look.",
      "The shape here comes from where {a.short} {a:meets} {b.short}. Keeping one of them neat lets the other be roomy.",
    ],
    balanced: [
      "{a.short} and {b.short} form two blocks, and the point where they meet sets the proportions. Aim for a third of the way down.",
      "{a.short} and {b.short} share the outline. Give volume to one of them at a time.",
    ],
    brutal: [
      "{a.short} and {b.short} are two blocks, and the border decides everything. Draw it a third of the way down.",
      "{a.short} and {b.short} split the outline. Only one of them gets to be roomy at a time.",
    ],
  },
  "silhouette.onePiece": {
    supportive: [
      "{a.short} {a:draws} one unbroken line. A short layer on top would divide it into thirds whenever you want a change.",
      "With {a.short}, the hem sets the whole shape. Layers that end well above it, or right at it, will look best.",
    ],
    balanced: [
      "{a.short} {a:makes} one continuous shape. A cropped layer would split it into thirds; a long one would frame it.",
      "The hem of {a.short} is the only break in the outline. End any layer well above it or level with it.",
    ],
    brutal: [
      "{a.short} {a:is} the entire silhouette. Add a cropped layer or a long one; anything between just blurs it.",
      "{a.short} {a:has} one horizontal line, the hem. Any layer you add should end nowhere near it, or exactly on it.",
    ],
  },
  "silhouette.partial": {
    supportive: [
      "{a.short} {a:sets} the shape that I can see. A full-length photo, standing straight on, would let me read the whole outline.",
    ],
    balanced: ["{a.short} {a:sets} the visible shape. The full outline needs a full-length photo taken straight on."],
    brutal: ["{a.short} {a:is} all the silhouette I was given. Send a full-length photo, straight on, for the rest."],
  },
  "silhouette.unclear": {
    supportive: [
      "I couldn't trace the full outline around {a.short} here. A photo straight on, against a plain wall, would show it best.",
    ],
    balanced: [
      "The outline around {a.short} couldn't be measured here. A photo straight on, against a plain wall, would show it.",
    ],
    brutal: ["The outline around {a.short} is evading me. Try a plain wall, straight on, and I'll have opinions."],
  },
  "silhouette.traditional": {
    supportive: [
      "The outline of {a.short} comes from how the cloth falls. Keeping any added layer light lets that shape show.",
    ],
    balanced: [
      "{a.short} {a:takes} {a:its} outline from the fall of the cloth. Keep any added layer light, so that it follows that line.",
    ],
    brutal: ["The fall of {a.short} is the silhouette, and it was worked out long before me. Keep added layers light."],
  },
  "alternative.swap": {
    supportive: [
      "Another day, try {item} in place of {a.short}: {color} is lovely with {b}.",
      "{item} would be a fun change from {a.short}, and so good with {b}.",
      "You could also pair {b} with {item}, instead of {a.short}.",
      "For a different mood, {item} could step in for {a.short} next to {b}.",
    ],
    balanced: [
      "{item} in place of {a.short} would pair well with {b}.",
      "For a second outfit, keep {b} and trade {a.short} for {item}.",
      "{b} would also take {item}, instead of {a.short}.",
      "Rotate {a.short} with {item}; {color} sits well beside {b}.",
    ],
    brutal: [
      "Give {a.short} a day off and put {item} with {b}.",
      "{b} could also be seen with {item}. {a.short} will cope.",
      "Understudy for {a.short}: {item}, already on good terms with {b}.",
      "If {a.short} ever {a:quits}, {item} will do {b} proud.",
    ],
  },
  "alternative.instead": {
    supportive: [
      "For {event}, {item} would be a lovely change from {a}.",
      "You could also try {item} in place of {a}.",
      "Another option instead of {a}: {item}.",
    ],
    balanced: [
      "{item} would do the job of {a} for {event}.",
      "In place of {a}, consider {item}.",
      "For {event}, {item} could replace {a}.",
    ],
    brutal: [
      "If {a} ever {a:quits}, hire {item}.",
      "Next in line after {a}: {item}.",
      "{item} would like to apply for the position held by {a}.",
    ],
  },
  "alternative.own": {
    supportive: ["{item} would be a lovely thing to have for {event}.", "Keep an eye out for {item} for next time."],
    balanced: ["For {event}, {item} would be a useful piece to own.", "Build the next version around {item}."],
    brutal: ["For next time, own {item}. Future you says thanks.", "{item} would be worth the closet space."],
  },
  "alternative.add": {
    supportive: ["{item} would be beautiful with {b}.", "Keep an eye out for {item} to wear with {b}."],
    balanced: ["{item} would go well with {b}.", "To extend the outfit, put {item} with {b}."],
    brutal: ["{b} would look more expensive next to {item}.", "Get {b} {item}. Call it a promotion."],
  },
} satisfies Record<string, Phrase>;
