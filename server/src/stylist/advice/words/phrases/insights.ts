import type { Phrase } from "../phrase";

export const INSIGHT_PHRASES = {
  "silhouette.narrow": {
    supportive: [
      "The outline of {a.short} is fuller on top and tapers down. A straighter cut below would give you a softer, more even line to play with.",
      "{a.short} {a:narrows} toward the floor, which means that roomy layers on top will always balance well.",
    ],
    balanced: [
      "The outline of {a.short} is a V: wide above, narrow at the knee. A straight cut below would turn it into a column.",
      "{a.short} {a:tapers} toward the floor, so the outline's weight sits in the top half.",
    ],
    brutal: [
      "The outline of {a.short} is an ice cream cone: wide above, narrow below. Go straighter below if you'd like a second shape.",
      "{a.short} {a:tapers} like a carrot. All the action is at the top.",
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
      "The outline of {a.short} carries its width low down. Short, neat layers on top will always suit that shape.",
    ],
    balanced: ["The outline of {a.short} has its volume in the lower half. Keep any layer on top short and close."],
    brutal: [
      "The outline of {a.short} keeps its width downstairs. Layers on top stay short, or it all becomes one big rectangle.",
    ],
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
      "{a.short} {a:ends} high, which keeps the top half neat and compact. High-rise pieces will always pair well with {a:them}.",
    ],
    balanced: [
      "{a.short} {a:ends} near the waistline, about a third of the way down. High-rise pieces keep that split clean.",
    ],
    brutal: ["{a.short} {a:clocks} out near the waistline. Pair {a:them} with a high rise, or mind the gap."],
  },
  "silhouette.middleLayer": {
    supportive: [
      "{a.short} {a:ends} about halfway down the outfit, which makes an easy, even shape. Narrow pieces below will always keep it from looking boxy.",
    ],
    balanced: [
      "{a.short} {a:ends} about halfway down, so the outline splits into two even blocks. It looks longest when the lower one is narrow.",
    ],
    brutal: [
      "{a.short} {a:stops} about halfway down and {a:cuts} the outline in two. Narrow things below, or you're two stacked boxes.",
    ],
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
  "silhouette.middleBreak": {
    supportive: [
      "{a.short} {a:ends} a little below the waistline, over {b.short}, which feels easy. A few inches higher, and the lower half would look longer.",
    ],
    balanced: [
      "{a.short} {a:ends} below the waistline, a little short of halfway down. A higher break would give {b.short} a longer line.",
    ],
    brutal: [
      "{a.short} {a:drifts} past the waistline and {a:takes} a bite out of {b.short}. End it higher and the lower half gets longer.",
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
  "silhouette.shortHem": {
    supportive: [
      "The short hem of {a.short} keeps the outline compact and high. A layer that ends level with it, or at the waistline, would keep that shape.",
      "{a.short} {a:ends} above the knee, so the shape sits up high. A little volume on top will always balance that.",
    ],
    balanced: [
      "{a.short} {a:ends} above the knee, so the outline's weight sits high. End any layer at the waistline or level with that hem.",
      "The short hem of {a.short} makes a compact outline. It can take more volume on top than a long hem could.",
    ],
    brutal: [
      "{a.short} {a:clocks} out above the knee, so the whole outline lives upstairs. Layers should stop at the waistline or level with that hem.",
      "The hem of {a.short} quits early, which makes the outline short and compact. Spend the savings on volume up top.",
    ],
  },
  "silhouette.midiHem": {
    supportive: [
      "{a.short} {a:falls} to around the knee or calf, which makes a long, calm shape. Layers that end at the waistline will suit it best.",
    ],
    balanced: [
      "The hem of {a.short} lands around the knee or calf, so the outline is long. A layer should end at the waistline or reach that hem.",
    ],
    brutal: [
      "{a.short} {a:runs} to the knee or calf, so the length is taken care of. Any layer stops at the waistline or goes the distance.",
    ],
  },
  "silhouette.longHem": {
    supportive: [
      "{a.short} {a:draws} one long line toward the floor. A short layer on top would show off all that length.",
    ],
    balanced: [
      "{a.short} {a:runs} close to the floor, so the outline is one long vertical. A cropped layer keeps that line; a mid-length one cuts it.",
    ],
    brutal: [
      "{a.short} {a:goes} nearly all the way down, one long vertical. A mid-length jacket would saw it in half.",
    ],
  },
  "silhouette.padded": {
    supportive: ["{a.short} {a:gives} the outline a full, soft top half. Narrow pieces will always balance that well."],
    balanced: ["{a.short} {a:rounds} out the top of the outline. That volume reads best over narrow pieces."],
    brutal: ["{a.short} {a:makes} the top half a cloud. Clouds look best over something narrow."],
  },
  "silhouette.tailored": {
    supportive: [
      "The tailoring of {a.short} gives the outline a neat, squared top. Smooth, light layers underneath will let that show.",
    ],
    balanced: [
      "{a.short} {a:squares} off the top of the outline, and the lapels draw a V down its center. Flat layers underneath keep both crisp.",
    ],
    brutal: ["{a.short} {a:gives} the outline corners, plus a V of lapels. Anything lumpy underneath is sabotage."],
  },
  "silhouette.roomy": {
    supportive: [
      "The relaxed cut of {a.short} makes a soft, wide outline. One neat, narrow piece will always set it off.",
    ],
    balanced: [
      "The overall cut of {a.short} is loose, so the outline is soft and wide. One narrow piece would sharpen it.",
    ],
    brutal: [
      "The cut of {a.short} runs loose, so the outline is more suggestion than line. One narrow piece would give it an edge.",
    ],
  },
  "silhouette.close": {
    supportive: [
      "The close cut of {a.short} makes a narrow, neat outline. One roomy layer would be a lovely contrast.",
    ],
    balanced: ["{a.short} {a:is} cut close, so the outline is narrow and sharp. It could carry one oversized layer."],
    brutal: ["{a.short} {a:draws} the outline with a fine pen. One oversized layer would give it some competition."],
  },
  "silhouette.even": {
    supportive: [
      "{a.short} {a:is} cut neither close nor loose, so the outline is calm and even. One boxy or cropped layer would give it a twist.",
    ],
    balanced: [
      "The regular cut of {a.short} gives an even outline, with no point of volume. A boxy or cropped layer would supply one.",
    ],
    brutal: [
      "{a.short} {a:is} neither tight nor loose, so the outline is a polite rectangle. One boxy or cropped layer would give it a plot.",
    ],
  },
  "silhouette.framed": {
    supportive: [
      "{a.short} {a:draws} the top of the outline. Worn open, {a:it} {a:gives} you two long lines; closed, one calm block.",
    ],
    balanced: ["{a.short} {a:sets} the upper outline: two vertical lines when open, one block when closed."],
    brutal: ["{a.short} {a:owns} the top of the silhouette. Open gives two long lines, closed gives a block."],
  },
  "silhouette.lightAndDark": {
    supportive: ["Next to {b}, {a} {a:is} the half of the outline that catches the eye, so put any detail there."],
    balanced: ["{a} {a:comes} forward and {b} {b:recedes}, so the outline is read from the lighter half first."],
    brutal: ["{a} {a:gets} looked at and {b} {b:gets} away with things. Spend your effort on the lighter half."],
  },
  "silhouette.busyHalf": {
    supportive: ["The eye goes to {a} first, so that half leads the outline. Keep any layer as simple as {b}."],
    balanced: ["{a} {a:carries} the outline's visual weight, and {b} {b:stays} flat. Add any layer in a solid."],
    brutal: ["{a} {a:runs} the outline and {b} just {b:works} here. Any layer you add should be plain."],
  },
  "silhouette.twoBlocks": {
    supportive: ["{a} make two blocks, one above the other. Keeping one of them neat lets the other be roomy."],
    balanced: ["{a} divide the outline into two blocks. Give volume to one of them at a time."],
    brutal: ["{a} split the outline between them. Only one gets to be roomy at a time."],
  },
  "silhouette.oneBlock": {
    supportive: ["{a} {a:makes} one unbroken shape. An open layer would frame it with two long lines."],
    balanced: ["{a} {a:reads} as one unbroken block. An open layer would add two vertical lines to it."],
    brutal: ["{a} {a:is} one uninterrupted block. An open layer would give it some edges."],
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
      "Another day, try {item} in place of {a}: {color} is lovely with {b}.",
      "{item} would be a fun change from {a}, and so good with {b}.",
      "You could also pair {b} with {item}, instead of {a}.",
      "For a different mood, {item} could step in for {a} next to {b}.",
    ],
    balanced: [
      "{item} in place of {a} would pair well with {b}.",
      "For a second outfit, keep {b} and trade {a} for {item}.",
      "{b} would also take {item}, instead of {a}.",
      "Rotate {a} with {item}; {color} sits well beside {b}.",
    ],
    brutal: [
      "Give {a} a day off and put {item} with {b}.",
      "{b} could also be seen with {item}. {a} will cope.",
      "Understudy for {a}: {item}, already on good terms with {b}.",
      "If {a} ever {a:quits}, {item} will do {b} proud.",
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
    supportive: ["{item} would be a lovely thing to have for {event}.", "Next time you dress for {event}, try {item}."],
    balanced: [
      "For {event}, {item} would be a useful piece to own.",
      "For {event}, build the next version around {item}.",
    ],
    brutal: [
      "Next time it's {event}, own {item}. Future you says thanks.",
      "For {event}, {item} would be worth the closet space.",
    ],
  },
  "alternative.add": {
    supportive: ["{item} would be beautiful with {b}.", "Keep an eye out for {item} to wear with {b}."],
    balanced: ["{item} would go well with {b}.", "For another day, put {item} with {b}."],
    brutal: ["{b} would look more expensive next to {item}.", "Get {b} {item}. Call it a promotion."],
  },
} satisfies Record<string, Phrase>;
