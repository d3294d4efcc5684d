import type { FindingPhrase } from "../phrase";

export const FIT_WEAKNESS_PHRASES = {
  "fit.long": {
    gist: "the lengths of {a.short} run long",
    supportive: ["The lengths on {a} run a little long."],
    balanced: ["The lengths on {a} run long, which drags the line down."],
    brutal: ["{a} came with bonus length, and you kept all of it."],
  },
  "fit.baggy": {
    gist: "there is spare fabric in {a.short}",
    supportive: ["There's a bit more fabric in {a} than the look needs."],
    balanced: ["The spare fabric in {a} blurs the outline."],
    brutal: ["There's enough spare fabric in {a} to sublet."],
  },
  "fit.tight": {
    gist: "the cut of {a.short} leaves the fabric no room to hang",
    supportive: ["A little more ease would let {a} hang more smoothly."],
    balanced: ["The cut of {a} leaves the fabric no room to hang."],
    brutal: ["The cut of {a} left no room for the fabric to do its job."],
  },
  "fit.rumpled": {
    gist: "creases blur the lines of {a.short}",
    supportive: ["A few creases are hiding how nice {a} can look."],
    balanced: ["Creases take the edge off {a}."],
    brutal: ["{a} {a:looks} freshly retrieved from under the bed."],
  },
  "fit.bulky": {
    gist: "{a.short} {a:adds} bulk",
    supportive: ["{a} {a:adds} a little more bulk than the look needs."],
    balanced: ["The bulk of {a} hides the lines of the outfit."],
    brutal: ["{a} {a:has} the bulk of a duvet with ambitions."],
  },
  "fit.choppy": {
    gist: "the lengths of {a.short} break up the line",
    supportive: ["The lengths of {a} break the look up a little."],
    balanced: ["The lengths of {a} cut the outfit into pieces."],
    brutal: ["The lengths of {a} were chosen by a committee that never met."],
  },
  "fit.volumeTwice": {
    gist: "{a.short} and {b.short} both carry volume",
    supportive: [
      "{a} and {b.short} are both roomy, so the shape gets a little lost.",
      "There's lovely ease in {a} and {b.short}, just a bit much at once.",
    ],
    balanced: [
      "{a} and {b.short} both carry volume, so nothing defines the shape.",
      "Loose over wide: {a} and {b.short} cancel each other out.",
    ],
    brutal: [
      "{a} over {b.short}: a tent, pitched on another tent.",
      "{a} and {b.short} have enough fabric between them to sail home.",
    ],
  },
  "fit.oversized": {
    gist: "the oversized cut of {a.short} loses its shape",
    supportive: [
      "{a} {a:is} so roomy that the outfit loses a bit of shape.",
      "The big cut of {a} is taking over a little.",
    ],
    balanced: [
      "{a} {a:is} oversized, with nothing to rein {a:them} in.",
      "The volume of {a} swamps the rest of the outfit.",
    ],
    brutal: ["{a} could sleep four.", "{a} {a:has} {a:its} own postal code."],
  },
  "fit.longTop": {
    gist: "{a.short} {a:runs} long and {a:hides} the waistline",
    supportive: [
      "{a} {a:runs} a little long over {b.short}, so the shape gets hidden.",
      "{a} {a:covers} the top of {b.short}, which softens the proportions.",
    ],
    balanced: [
      "{a} {a:ends} low over {b.short}, which cuts the outfit in half.",
      "{a} {a:hangs} past the top of {b.short}, so there's no waistline.",
    ],
    brutal: ["{a} {a:is} slowly annexing {b.short}.", "{a} missed {a:its} stop and kept going over {b.short}."],
  },
  "fit.longOnLong": {
    gist: "{a.short} over {b.short} is long on long",
    supportive: [
      "Wearing {a} over {b.short} is a lot of length all at once.",
      "With {a} and {b.short} both long, the look feels a little heavy.",
    ],
    balanced: [
      "{a} and {b.short} are both long, which weighs the outfit down.",
      "Two long hems, {a} and {b.short}, compete.",
    ],
    brutal: [
      "{a} over {b.short}: curtains, with matching drapes.",
      "{a} and {b.short} are racing each other to the floor.",
    ],
  },
  "fit.topHeavy": {
    gist: "the volume of {a.short} outweighs {b.short}",
    supportive: [
      "{a} {a:has} so much volume that {b.short} {b:gets} a bit lost.",
      "{a} {a:is} cozy, but {a:it} {a:overpowers} {b.short} a little.",
    ],
    balanced: [
      "The bulk of {a} outweighs {b.short}.",
      "{a} {a:puts} all the volume on top, and {b.short} can't balance it.",
    ],
    brutal: ["{a} {a:has} eaten the outfit and {a:is} eyeing {b.short}.", "{a} over {b.short}: a duvet on a stand."],
  },
  "fit.noWaistline": {
    gist: "{a.short} {a:hangs} loose, with nothing to shape {a:them}",
    supportive: [
      "{a} {a:is} lovely and easy, but could use a little more shape.",
      "{a} {a:hangs} loose, so the cut doesn't get to show.",
    ],
    balanced: ["{a} {a:hangs} loose, with no point of definition.", "Nothing shapes the volume of {a}."],
    brutal: [
      "{a} {a:has} the architecture of a pillowcase.",
      "{a} gave up on having a shape and seems at peace with it.",
    ],
  },
  "fit.slack": {
    gist: "{a.short} are both loose at once",
    supportive: [
      "{a} are both easygoing, so the look could use one crisp edge.",
      "With {a} both relaxed, the shape goes a little soft.",
    ],
    balanced: ["{a} are both relaxed, and nothing sharpens the outline.", "The loose cut of {a} reads as slack."],
    brutal: [
      "{a} are so relaxed they've stopped showing up for work.",
      "{a} have all the structure of cooked spaghetti.",
    ],
  },
  "fit.layersApart": {
    gist: "{a.short} and {b.short} don't add up to one shape",
    supportive: [
      "{a} and {b.short} haven't quite settled into one shape.",
      "The proportions of {a} over {b.short} are a little off.",
      "{a} {a:isn't} quite the right partner in shape for {b.short}.",
    ],
    balanced: [
      "The proportions of {a} and {b.short} don't line up.",
      "Layering {a} over {b.short} leaves the outline unclear.",
      "{a} {a:sits} on top of {b.short} without making a shape.",
    ],
    brutal: [
      "{a} and {b.short} were cut for two different outfits.",
      "{a} landed on {b.short} and nobody checked the result.",
      "{a} and {b.short} are sharing a ride, not a silhouette.",
    ],
  },
  "fit.halvesApart": {
    gist: "{a.short} and {b.short} don't make one shape",
    supportive: [
      "{a} and {b.short} could use a little more shape between them.",
      "The proportions of {a} and {b.short} aren't quite clicking yet.",
      "{a} and {b.short} feel like two separate ideas right now.",
    ],
    balanced: [
      "{a} and {b.short} don't make a clear shape together.",
      "The proportions of {a} against {b.short} are unresolved.",
      "Nothing gives {a} and {b.short} a defined outline.",
    ],
    brutal: [
      "{a} and {b.short} are technically being worn together.",
      "{a} and {b.short} have the combined shape of a shrug.",
      "{a} and {b.short} met this morning and it shows.",
    ],
  },
  "fit.couldDefine": {
    gist: "the waistline could be clearer",
    supportive: [
      "{a} could show a little more of {b.short}.",
      "There's an even better shape hiding where {a} {a:meets} {b.short}.",
    ],
    balanced: ["{a} {a:ends} a little low over {b.short}.", "The break between {a} and {b.short} could sit higher."],
    brutal: [
      "{a} {a:overstays} {a:its} welcome on {b.short} by an inch or two.",
      "{a} could give {b.short} a bit more airtime.",
    ],
  },
  "fit.couldLayer": {
    gist: "it could take another layer",
    supportive: [
      "{a} would happily take one more layer for depth.",
      "There's room for a little more structure around {a}.",
    ],
    balanced: ["With no outer layer, {a} {a:has} little to frame {a:them}.", "{a} could use a layer for structure."],
    brutal: [
      "{a}: a solid first draft, one layer short of an outfit.",
      "{a} {a:is} waiting for a jacket that never came.",
    ],
  },
  "fit.unsettled": {
    gist: "{a.short} {a:doesn't} hang in a clear line",
    supportive: ["{a} {a:isn't} quite hanging at {a:its} best.", "The line of {a} could be a little cleaner."],
    balanced: ["{a} {a:doesn't} hold a clear line.", "The cut of {a} leaves the outline vague."],
    brutal: ["{a} {a:is} being worn, but not convincingly.", "{a} {a:has} a shape in mind and {a:isn't} sharing it."],
  },
  "fit.couldSharpen": {
    gist: "the line could be crisper",
    supportive: ["The line of {a} could be just a touch crisper.", "{a} {a:is} one small adjustment from perfect."],
    balanced: ["The line of {a} could be a little sharper.", "{a} {a:is} close, but not quite precise."],
    brutal: ["{a} {a:is} one adjustment short of smug.", "{a} {a:is} good. A tailor would still have opinions."],
  },
} satisfies Record<string, FindingPhrase>;
