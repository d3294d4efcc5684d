import type { FindingPhrase } from "../phrase";

export const FIT_STRENGTH_PHRASES = {
  "fit.traditional": {
    gist: "{a.short} {a:hangs} the way {a:it} {a:is} meant to",
    supportive: ["{a} {a:falls} beautifully, just as {a:it} should.", "There's real grace in the way {a} {a:hangs}."],
    balanced: [
      "{a} {a:hangs} cleanly, with the ease the style calls for.",
      "The lines of {a} are clean and well judged.",
    ],
    brutal: [
      "{a} {a:hangs} exactly right. I had notes ready, too.",
      "The drape of {a} leaves me with nothing to complain about. Rude.",
    ],
  },
  "fit.suit": {
    gist: "the jacket and pants of {a.short} make one tailored line",
    supportive: [
      "{a} {a:gives} you one sharp line from collar to hem.",
      "{a} {a:sits} so well that everything else falls into place.",
    ],
    balanced: [
      "{a} {a:holds} a clean line from jacket to pants.",
      "The jacket and pants of {a} are in good proportion.",
    ],
    brutal: [
      "{a} actually {a:fits}, which puts you ahead of most weddings.",
      "{a} {a:looks} owned, not borrowed. Rarer than you'd think.",
    ],
  },
  "fit.volumeAbove": {
    gist: "the narrow line of {b.short} balances the volume of {a.short}",
    supportive: [
      "The roominess of {a} over {b.short} is a really nice balance.",
      "You balanced {a} with the slimmer line of {b.short}, and it works.",
    ],
    balanced: [
      "{a} {a:has} the volume and {b.short} {b:stays} narrow, so the shape balances.",
      "Roomy over narrow: {a} and {b.short} offset each other.",
    ],
    brutal: [
      "{a} {a:takes} up space and {b.short} {b:doesn't}. Someone understands physics.",
      "Big on top with {a}, narrow below with {b.short}. Textbook, and you read it.",
    ],
  },
  "fit.volumeBelow": {
    gist: "{a.short} {a:carries} the volume while {b.short} {b:stays} neat",
    supportive: [
      "The sweep of {a} is lovely under the neater line of {b.short}.",
      "You let {a} have the volume and kept {b.short} simple. It's a great shape.",
    ],
    balanced: [
      "{a} {a:carries} the volume while {b.short} {b:stays} neat.",
      "The width of {a} is balanced by {b.short}.",
    ],
    brutal: [
      "{a} got all the fabric, and {b.short} had the sense not to compete.",
      "Volume in {a}, restraint in {b.short}. One of each, as the law requires.",
    ],
  },
  "fit.sweep": {
    gist: "{a.short} {a:opens} into a clean sweep",
    supportive: ["{a} {a:flows} out to the hem so gracefully.", "The fullness of {a} gives you wonderful movement."],
    balanced: ["{a} {a:widens} toward the hem in one clean line.", "The volume of {a} sits low, where it moves well."],
    brutal: ["{a} {a:has} a proper sweep. Doorways have been warned.", "{a} {a:flares} like {a:it} {a:means} it."],
  },
  "fit.waistline": {
    gist: "{a.short} {a:meets} {b.short} at a clear waistline",
    supportive: [
      "{a} {a:ends} right where {b.short} {b:starts}, which gives the outfit a lovely shape.",
      "You've got a clear break between {a} and {b.short}, in just the right place.",
    ],
    balanced: [
      "{a} {a:ends} where {b.short} {b:begins}, which sets a clear waistline.",
      "{a} {a:stays} short over {b.short}, so the outfit divides at the waistline.",
    ],
    brutal: [
      "{a} {a:knows} where to stop and {b.short} {b:takes} it from there. Teamwork.",
      "There's an actual waistline between {a} and {b.short}. Civilization.",
    ],
  },
  "fit.belted": {
    gist: "the belt gives {b.short} a clear shape",
    supportive: ["{a} {a:gives} {b.short} such a nice shape.", "Adding {a} to {b.short} was exactly right."],
    balanced: ["{a} {a:marks} a waistline on {b.short}.", "{a} {a:breaks} {b.short} at the right point."],
    brutal: [
      "{a} {a:is} all that stands between {b.short} and a curtain. Good hire.",
      "{a} gave {b.short} a shape and a purpose.",
    ],
  },
  "fit.longLayer": {
    gist: "{a.short} {a:draws} one long line over {b.short}",
    supportive: [
      "The length of {a} over {b.short} gives you a lovely long line.",
      "{a} {a:sweeps} over {b.short} and {a:pulls} it all together.",
    ],
    balanced: [
      "{a} {a:runs} long over {b.short}, which draws one vertical line.",
      "The length of {a} frames {b.short} cleanly.",
    ],
    brutal: [
      "{a} {a:is} long enough to make an entrance, and {b.short} {b:keeps} up.",
      "{a} over {b.short}: good length, free drama.",
    ],
  },
  "fit.shortLayer": {
    gist: "{a.short} {a:ends} high and {a:leaves} {b.short} a long line",
    supportive: [
      "{a} {a:stops} at just the right point above {b.short}.",
      "The shorter cut of {a} lets {b.short} have {b:its} moment.",
    ],
    balanced: [
      "{a} {a:ends} high, which leaves {b.short} a long line.",
      "Short over long: {a} and {b.short} are well proportioned.",
    ],
    brutal: [
      "{a} {a:quits} early and {b.short} {b:looks} better for it.",
      "{a} {a:knows} to stop at the waistline and leave {b.short} the long line.",
    ],
  },
  "fit.shortAndCovered": {
    gist: "{b.short} {b:balances} the short hem of {a.short}",
    supportive: [
      "{b.short} {b:balances} the short hem of {a} really nicely.",
      "Pairing {a} with {b.short} keeps the proportions fun and easy.",
    ],
    balanced: [
      "The short hem of {a} offsets the weight of {b.short}.",
      "{b.short} {b:adds} weight on top, which balances {a}.",
    ],
    brutal: [
      "{a} saved on fabric and {b.short} spent it. The books balance.",
      "{b.short} and {a} disagree about the weather, but the proportions work.",
    ],
  },
  "fit.structure": {
    gist: "{a.short} {a:gives} the outfit structure",
    supportive: [
      "{a} {a:gives} everything a lovely, crisp frame.",
      "Layering {a} over {b.short} adds just enough structure.",
      "{a} {a:sits} really well over {b.short}.",
    ],
    balanced: [
      "{a} {a:puts} a firm frame around {b.short}.",
      "{a} {a:adds} structure and {a:sits} cleanly over {b.short}.",
      "The layering is clean: {a} over {b.short}, with no bulk.",
    ],
    brutal: [
      "{a} {a:is} load-bearing, and {a:it} {a:holds}.",
      "{a} {a:makes} {b.short} look like a decision.",
      "{a} {a:is} doing the structural engineering here, and passing inspection.",
    ],
  },
  "fit.tailored": {
    gist: "{a.short} {a:has} clean, tailored lines",
    supportive: ["The tailoring of {a} looks so clean and assured.", "{a} {a:has} lovely crisp lines."],
    balanced: [
      "{a} {a:holds} a clean line through the lapels.",
      "The tailoring of {a} gives the top half a firm shape.",
    ],
    brutal: [
      "{a} {a:has} actual structure. Most clothes just have hopes.",
      "The lapels on {a} could open an envelope.",
    ],
  },
  "fit.oneLine": {
    gist: "{a.short} {a:makes} one unbroken line",
    supportive: [
      "{a} {a:gives} you one easy, graceful line.",
      "{a} {a:hangs} so well that {a:it} {a:needs} no help.",
      "The cut of {a} does all the work for you.",
    ],
    balanced: [
      "{a} {a:falls} in one clean line.",
      "The cut and length of {a} are well judged.",
      "{a} {a:holds} {a:its} shape from neckline to hem.",
    ],
    brutal: [
      "{a} {a:hangs} properly. One garment, one job, done.",
      "{a} {a:is} cut well enough to make this look like skill.",
      "{a} had one line to hold from top to hem, and held it.",
    ],
  },
  "fit.close": {
    gist: "the close cut of {a.short} keeps the lines clean",
    supportive: [
      "The close cut of {a} looks so neat and polished.",
      "{a} {a:has} a sleek cut that looks made for you.",
    ],
    balanced: [
      "The close cut of {a} keeps the outline sharp.",
      "There's no spare fabric in {a}, so the lines stay clean.",
    ],
    brutal: [
      "The close cut of {a} leaves no slack to complain about.",
      "{a} {a:is} cut close and sharp. I checked twice for a reason to object.",
    ],
  },
  "fit.easy": {
    gist: "the relaxed cut of {a.short} looks intended",
    supportive: [
      "The easy cut of {a} looks relaxed in the best way.",
      "There's room to move in {a}, and it all still looks put together.",
    ],
    balanced: ["The overall cut of {a} is roomy but still holds a shape.", "The relaxed cut of {a} reads as a choice."],
    brutal: ["The cut of {a} runs loose, and it even looks deliberate.", "{a} {a:slouches} with real professionalism."],
  },
  "fit.trueToSize": {
    gist: "{a.short} {a:is} cut neither tight nor loose",
    supportive: [
      "{a} {a:has} just the right amount of room: easy, and still neat.",
      "{a} {a:looks} comfortable without losing any shape.",
    ],
    balanced: [
      "{a} {a:is} cut with enough ease to hang straight, and no more.",
      "{a} neither {a:clings} nor {a:sags}.",
    ],
    brutal: [
      "{a} {a:is} the correct size. A low bar, often missed.",
      "{a} neither {a:clings} nor {a:billows}. Goldilocks would sign off.",
    ],
  },
  "fit.softOverFirm": {
    gist: "{b.short} hold a clean line under {a.short}",
    supportive: [
      "The softness of {a} is lovely against the cleaner line of {b.short}.",
      "{b.short} give {a} a neat base, so it all looks easy but tidy.",
      "{a} {a:sits} so naturally with the line of {b.short}.",
    ],
    balanced: [
      "{b.short} hold a firm line under the softer shape of {a}.",
      "Soft over structured: {a} and {b.short} balance.",
      "{a} {a:stays} easy while {b.short} keep the outline clean.",
    ],
    brutal: [
      "{a} {a:gets} to relax because {b.short} are holding down a job.",
      "{b.short} supply the discipline that {a} {a:lacks}. Good marriage.",
      "{a} and {b.short} are the right size, at the same time. Rare.",
    ],
  },
  "fit.collar": {
    gist: "{a.short} {a:keeps} the top half crisp",
    supportive: [
      "{a} {a:gives} the top half a lovely neat shape above {b.short}.",
      "{a} {a:sits} nicely and {a:makes} {b.short} look smarter too.",
    ],
    balanced: [
      "{a} {a:gives} the top half a defined shape above {b.short}.",
      "The cut of {a} is in scale with {b.short}.",
    ],
    brutal: [
      "{a} {a:has} a collar and {a:isn't} afraid to use it.",
      "{a} {a:is} keeping {b.short} in line, and somebody had to.",
    ],
  },
  "fit.layered": {
    gist: "{a.short} {a:adds} depth over {b.short} without swamping {b:them}",
    supportive: [
      "{a} {a:frames} everything nicely, and the length suits {b.short}.",
      "{a} {a:adds} a lovely bit of depth over {b.short}.",
      "The way {a} {a:falls} over {b.short} really works.",
    ],
    balanced: [
      "{a} {a:ends} at a good point against {b.short}.",
      "{a} {a:frames} the outfit and {a:stays} in scale with {b.short}.",
      "The weight of {a} is balanced by {b.short}.",
    ],
    brutal: [
      "{a} and {b.short} negotiated their lengths like adults.",
      "{a} {a:covers} just enough of {b.short}. Suspiciously well measured.",
      "{a} {a:sits} over {b.short} as if it was planned. Was it?",
    ],
  },
  "fit.skirtLine": {
    gist: "the length of {a.short} suits {b.short}",
    supportive: [
      "The length of {a} works really nicely with {b.short}.",
      "{a} and {b.short} make a lovely shape together.",
    ],
    balanced: ["The length of {a} is in proportion with {b.short}.", "{a} {a:ends} at a good point for {b.short}."],
    brutal: [
      "{a} and {b.short} agreed on lengths without a mediator.",
      "The hem of {a} landed in the right place. No notes.",
    ],
  },
  "fit.trueToType": {
    gist: "{a.short} {a:has} {trait}",
    supportive: ["{a} {a:has} {trait}, and it looks really good.", "There's {trait} to {a} that works so well."],
    balanced: ["{a} {a:has} {trait}, as {a:it} should.", "The cut gives {a} {trait}."],
    brutal: [
      "{a} {a:has} {trait}. That was the job, and it got done.",
      "{a} promised {trait} and, unusually, delivered.",
    ],
  },
  "fit.inProportion": {
    gist: "{a.short} {a:sits} in good proportion",
    supportive: ["{a} {a:sits} nicely, with easy proportions.", "You've got the proportions of {a} working for you."],
    balanced: ["{a} {a:is} in proportion, with a clean outline.", "The lengths and widths of {a} are well matched."],
    brutal: ["{a} {a:hangs} the way the maker hoped.", "{a} {a:fits}. The fitting room was not visited in vain."],
  },
} satisfies Record<string, FindingPhrase>;
