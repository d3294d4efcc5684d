import type { FindingPhrase } from "../phrase";

export const ACCESSORY_STRENGTH_PHRASES = {
  "accessories.pop": {
    gist: "{a} {a:adds} a focal point",
    supportive: ["{a} {a:is} such a happy touch against {b}.", "{a} {a:wakes} up {b} beautifully."],
    balanced: ["{a} {a:gives} {b} a focal point.", "{a} {a:is} the accent that {b} {b:needs}."],
    brutal: [
      "{a} {a:is} the personality hire, and {a:it} {a:delivers}.",
      "{a} rescued {b} from a life of quiet obscurity.",
    ],
  },
  "accessories.liftingShoes": {
    gist: "{a.short} dress up {b.short}",
    supportive: ["{a} give {b.short} an instant lift.", "Wearing {a} with {b.short} is a lovely high-low mix."],
    balanced: ["{a} dress up {b.short} by a full level.", "{a} sharpen the casual feel of {b.short}."],
    brutal: [
      "{a} dragged {b.short} up a social class.",
      "{a} are doing community service for {b.short}, and it's working.",
    ],
  },
  "accessories.groundingShoes": {
    gist: "{a.short} relax {b.short} just enough",
    supportive: ["{a} keep {b.short} feeling easy and modern.", "{a} give {b.short} a really nice bit of edge."],
    balanced: ["{a} take the formality out of {b.short}, in a good way.", "{a} ground {b.short} and keep it current."],
    brutal: [
      "{a} stop {b.short} from taking {b:itself} so seriously.",
      "{a} told {b.short} to relax, and {b:it} listened.",
    ],
  },
  "accessories.brightShoes": {
    gist: "{a} are the focal point",
    supportive: ["{a} are such a fun surprise under {b}.", "{a} bring {b} to life."],
    balanced: ["{a} give {b} a sharp point of color.", "{a} are the accent, and {b} {b:lets} them be."],
    brutal: [
      "{a} are having more fun than {b}, and they're right.",
      "All the personality is in {a}. Luckily there's plenty.",
    ],
  },
  "accessories.shoesContinue": {
    gist: "{a.short} carry on the line of {b.short}",
    supportive: [
      "{a} flow right on from {b}, which makes a lovely long line.",
      "Keeping {a} close in color to {b} looks so smooth.",
    ],
    balanced: ["{a} continue the color of {b}, so the line doesn't break.", "{a} and {b} read as one long line."],
    brutal: ["Hard to say where {b} end and {a} begin. That's the trick.", "{a} blend into {b} like good accomplices."],
  },
  "accessories.shoesAnchor": {
    gist: "{a} ground {b}",
    supportive: ["{a} ground {b} really nicely.", "{a} give {b} a lovely firm finish."],
    balanced: ["{a} anchor the lighter weight of {b}.", "{a} make a firm base under {b}."],
    brutal: ["{a} are what stops {b} from floating away.", "{a} keep {b} from getting ideas."],
  },
  "accessories.shoesLighten": {
    gist: "{a} lift {b}",
    supportive: ["{a} brighten up {b} so nicely.", "{a} add a fresh finish under {b}."],
    balanced: ["{a} lift the dark weight of {b}.", "{a} make a crisp break under {b}."],
    brutal: ["{a} are the light at the end of {b}.", "{a} turned the lights on under {b}."],
  },
  "accessories.rightShoes": {
    gist: "{a} add {quality} under {b.short}",
    supportive: [
      "{a} bring a lovely bit of {quality} to {b.short}.",
      "{a} give {b.short} just the {quality} {b:it} {b:needs}.",
      "You chose well with {a}: that {quality} suits {b.short}.",
    ],
    balanced: [
      "{a} add {quality} under {b.short} without changing the mood.",
      "The {quality} of {a} suits {b.short}.",
      "{a} finish {b.short} with the right amount of {quality}.",
    ],
    brutal: [
      "{a} supply the {quality}, and {b.short} {b:takes} the credit.",
      "{a} got the same memo as {b.short}, and brought {quality}.",
      "{a} stick the landing under {b.short}.",
    ],
  },
  "accessories.quietShoes": {
    gist: "{a} keep the focus on {b.short}",
    supportive: ["{a} keep things simple, so {b.short} can lead."],
    balanced: ["{a} are neutral enough to leave the focus on {b.short}."],
    brutal: ["{a} know they're not the story, and let {b.short} talk."],
  },
  "accessories.tie": {
    gist: "the tie gives {b.short} a center line",
    supportive: ["{a} {a:finishes} {b.short} so smartly.", "{a} {a:shows} real care next to {b.short}."],
    balanced: ["{a} {a:gives} {b.short} a finished center line.", "{a} {a:completes} {b.short}."],
    brutal: [
      "{a} {a:means} business, and {b.short} fell into line.",
      "{a}, worn voluntarily, and it even works with {b.short}.",
    ],
  },
  "accessories.scarf": {
    gist: "{a} {a:adds} softness and depth",
    supportive: ["{a} {a:adds} such a soft, personal touch to {b.short}.", "{a} {a:works} beautifully with {b.short}."],
    balanced: [
      "{a} {a:adds} texture and depth to {b.short}.",
      "{a} {a:sits} well with {b.short} and {a:finishes} the top half.",
    ],
    brutal: [
      "{a} {a:makes} {b.short} look twice as considered.",
      "{a} {a:is} the best decision here, and {b.short} {b:knows} it.",
    ],
  },
  "accessories.hat": {
    gist: "{a} {a:gives} {b.short} character",
    supportive: ["{a} {a:brings} real character to {b.short}.", "{a} {a:tops} off {b.short} so nicely."],
    balanced: ["{a} {a:finishes} the outline and {a:suits} {b.short}.", "{a} {a:gives} {b.short} a point of view."],
    brutal: ["{a} {a:works} with {b.short}. I'm as pleased as I ever get.", "{a} {a:gives} {b.short} a plot."],
  },
  "accessories.wrist": {
    gist: "{a.short} {a:adds} a small detail to {b.short}",
    supportive: ["{a} {a:is} a nice little finishing detail with {b.short}."],
    balanced: ["{a} {a:adds} one small detail to {b.short} without crowding {b:them}."],
    brutal: ["{a} {a:proves} that you didn't stop at {b.short}."],
  },
  "accessories.necklace": {
    gist: "the necklace gives {b.short} a focal point",
    supportive: ["{a} {a:is} a lovely little detail with {b.short}.", "{a} {a:gives} the neckline such a nice focus."],
    balanced: ["{a} {a:adds} detail without competing with {b.short}.", "{a} {a:gives} {b.short} a finished look."],
    brutal: [
      "{a} {a:proves} that you didn't stop at {b.short}.",
      "{a} {a:gives} {b.short} a focal point. More than most people manage.",
    ],
  },
  "accessories.bag": {
    gist: "{a} {a:suits} {b}",
    supportive: [
      "{a} {a:goes} so well with {b.short}.",
      "{a} {a:looks} chosen with {b.short} in mind.",
      "{a} {a:is} a really good partner for {b.short}.",
    ],
    balanced: [
      "{a} {a:suits} {b.short} and {a:completes} the look.",
      "{a} {a:reads} as a partner for {b.short}, not an add-on.",
      "{a} {a:is} in keeping with {b.short}.",
    ],
    brutal: [
      "{a} {a:looks} chosen for {b.short}, not grabbed on the way out.",
      "{a} {a:carries} your things and a fair share of the outfit.",
      "{a} {a:earns} {a:its} place next to {b.short}.",
    ],
  },
  "accessories.belt": {
    gist: "{a} {a:draws} a clean dividing line",
    supportive: ["{a} {a:marks} the waistline so neatly.", "{a} {a:is} a small touch that does a lot for {b.short}."],
    balanced: [
      "{a} {a:gives} the outfit a finished dividing line.",
      "{a} {a:adds} a clean point of detail to {b.short}.",
    ],
    brutal: [
      "{a} {a:is} holding this together in every sense.",
      "{a} {a:has} one job and {a:does} it with some style.",
    ],
  },
  "accessories.shades": {
    gist: "the sunglasses sharpen {b.short}",
    supportive: ["{a} add an easy bit of cool to {b.short}.", "{a} are a great finishing touch with {b.short}."],
    balanced: ["{a} sharpen {b.short} with no extra effort.", "{a} add a crisp finish to {b.short}."],
    brutal: [
      "{a} add mystery that {b.short} could never afford alone.",
      "{a}: the cheapest trick in styling, and it works on {b.short}.",
    ],
  },
  "accessories.inSupport": {
    gist: "few extras are added, so the focus stays on {a}",
    supportive: [
      "Keeping the extras light leaves {a} room to shine.",
      "You've let {a} lead, without piling extras on top.",
    ],
    balanced: ["Few extras are added, so the focus stays on {a}.", "Light accessorizing leaves the attention on {a}."],
    brutal: [
      "Barely an extra in sight to upstage {a}. Restraint, or luck.",
      "You went easy on the extras and let {a} work. Good management.",
    ],
  },
} satisfies Record<string, FindingPhrase>;
