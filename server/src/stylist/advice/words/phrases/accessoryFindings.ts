import type { FindingPhrase } from "../phrase";

export const ACCESSORY_PHRASES = {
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
    supportive: ["{a} give {b} an instant lift.", "Wearing {a} with {b} is a lovely high-low mix."],
    balanced: ["{a} dress up {b} by a full level.", "{a} sharpen the casual feel of {b}."],
    brutal: ["{a} dragged {b} up a social class.", "{a} are doing community service for {b}, and it's working."],
  },
  "accessories.groundingShoes": {
    gist: "{a.short} relax {b.short} just enough",
    supportive: ["{a} keep {b} feeling easy and modern.", "{a} give {b} a really nice bit of edge."],
    balanced: ["{a} take the formality out of {b}, in a good way.", "{a} ground {b} and keep it current."],
    brutal: ["{a} stop {b} from taking {b:itself} so seriously.", "{a} told {b} to relax, and {b:it} listened."],
  },
  "accessories.rightShoes": {
    gist: "{a.short} match the level of the clothes",
    supportive: [
      "{a} finish things off just right with {b}.",
      "{a} are a lovely match for the mood of {b}.",
      "You chose well with {a}: they suit {b}.",
    ],
    balanced: [
      "{a} are at the same level as {b}.",
      "{a} finish the line of {b} cleanly.",
      "{a} suit the weight and mood of {b}.",
    ],
    brutal: [
      "{a} belong with {b}. You'd be amazed how often shoes don't.",
      "{a} got the same memo as {b}.",
      "{a} stick the landing under {b}.",
    ],
  },
  "accessories.tie": {
    gist: "the tie completes it",
    supportive: ["{a} {a:finishes} {b} so smartly.", "{a} {a:shows} real care next to {b}."],
    balanced: ["{a} {a:gives} {b} a finished center line.", "{a} {a:completes} {b}."],
    brutal: ["{a} {a:means} business, and {b} fell into line.", "{a}, worn voluntarily, and it even suits {b}."],
  },
  "accessories.scarf": {
    gist: "the scarf adds depth",
    supportive: ["{a} {a:adds} such a soft, personal touch to {b}.", "{a} {a:works} beautifully with {b}."],
    balanced: ["{a} {a:adds} texture and depth to {b}.", "{a} {a:sits} well with {b} and {a:finishes} the top half."],
    brutal: ["{a} {a:makes} {b} look twice as considered.", "{a} {a:is} the best decision here, and {b} {b:knows} it."],
  },
  "accessories.hat": {
    gist: "the hat finishes the outline",
    supportive: ["{a} {a:brings} real character to {b}.", "{a} {a:tops} off {b} so nicely."],
    balanced: ["{a} {a:finishes} the outline and {a:suits} {b}.", "{a} {a:gives} {b} a point of view."],
    brutal: ["{a} {a:works} with {b}. I'm as pleased as I ever get.", "{a} {a:gives} {b} a plot."],
  },
  "accessories.jewelry": {
    gist: "{a.short} {a:adds} a considered detail",
    supportive: ["{a} {a:is} a lovely little detail with {b}.", "{a} {a:adds} just enough shine to {b}."],
    balanced: ["{a} {a:adds} detail without competing with {b}.", "{a} {a:gives} {b} a finished look."],
    brutal: [
      "{a} {a:proves} that you didn't stop at {b}.",
      "{a}: small, deliberate, and more than most people manage.",
    ],
  },
  "accessories.bag": {
    gist: "{a.short} {a:suits} the outfit",
    supportive: [
      "{a} {a:goes} so well with {b}.",
      "{a} {a:makes} the whole thing feel complete.",
      "{a} {a:is} a really good partner for {b}.",
    ],
    balanced: [
      "{a} {a:suits} {b} and {a:completes} the look.",
      "{a} {a:reads} as part of the outfit, not an add-on.",
      "{a} {a:is} in keeping with {b}.",
    ],
    brutal: [
      "{a} {a:looks} chosen, not grabbed on the way out.",
      "{a} {a:carries} your things and a fair share of the outfit.",
      "{a} {a:earns} {a:its} place next to {b}.",
    ],
  },
  "accessories.belt": {
    gist: "the belt gives it a finished edge",
    supportive: ["{a} {a:pulls} everything together so neatly.", "{a} {a:is} a small touch that does a lot for {b}."],
    balanced: ["{a} {a:gives} the outfit a finished dividing line.", "{a} {a:adds} a clean point of detail to {b}."],
    brutal: [
      "{a} {a:is} holding this together in every sense.",
      "{a} {a:has} one job and {a:does} it with some style.",
    ],
  },
  "accessories.shades": {
    gist: "the sunglasses add polish",
    supportive: ["{a} add an easy bit of cool to {b}.", "{a} are a great finishing touch with {b}."],
    balanced: ["{a} sharpen {b} with no extra effort.", "{a} add a crisp finish to {b}."],
    brutal: [
      "{a} add mystery that {b} could never afford alone.",
      "{a}: the cheapest trick in styling, and it works on {b}.",
    ],
  },
  "accessories.inSupport": {
    gist: "nothing distracts from {a.short}",
    supportive: [
      "You've let {a} take the lead, with nothing getting in the way.",
      "The finishing touches leave {a} room to shine.",
    ],
    balanced: ["The finishing stays in support of {a}.", "Nothing distracts from {a}."],
    brutal: ["Nothing is upstaging {a}. Restraint, or luck.", "You left {a} alone to work. Good management."],
  },
  "accessories.noShoes": {
    gist: "there are no shoes to finish it",
    supportive: ["{a} {a:is} still waiting for shoes to finish the story."],
    balanced: ["With no shoes, {a} {a:looks} unfinished."],
    brutal: ["{a}, and no shoes. The outfit ends on a cliffhanger."],
  },
  "accessories.shoesBelow": {
    gist: "{a.short} are more casual than the clothes",
    supportive: ["{a} are a little more casual than {b}.", "{a} don't quite keep up with the polish of {b}."],
    balanced: ["{a} sit a level below {b}.", "{a} undercut the polish of {b}."],
    brutal: ["{b} made an effort. {a} did not get the message.", "{a} are heckling {b} from the cheap seats."],
  },
  "accessories.shoesAbove": {
    gist: "{a.short} are dressier than the clothes",
    supportive: [
      "{a} are a bit dressier than {b}, so they feel separate.",
      "{a} and {b} seem to have different plans.",
    ],
    balanced: ["{a} sit two levels above {b}.", "{a} are too formal for {b}."],
    brutal: ["{a} have dinner reservations. {b} {b:has} a couch.", "{a} are embarrassed to be seen with {b}."],
  },
  "accessories.backpack": {
    gist: "the backpack is more casual than the clothes",
    supportive: ["{a} {a:is} handy, but more casual than {b}.", "{a} {a:takes} a little polish away from {b}."],
    balanced: ["{a} {a:pulls} {b} down a level.", "{a} {a:is} too casual beside {b}."],
    brutal: ["{a} {a:turns} {b} into a school trip.", "{b} {b:says} grown-up. {a} {a:says} packed lunch."],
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
    gist: "there is little to finish it",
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
  "accessories.idleShoes": {
    gist: "{a.short} add little",
    supportive: ["{a} aren't adding as much to {b} as they could.", "{a} don't quite finish what {b} started."],
    balanced: ["{a} do little for {b}.", "{a} don't carry on the idea of {b}."],
    brutal: ["{a} are here because they were nearest the door.", "{a} contribute attendance and nothing else."],
  },
  "accessories.unfinished": {
    gist: "the finishing touches have no focus",
    supportive: [
      "The finishing touches aren't doing much for {a} yet.",
      "{a} could use one detail that really stands out.",
    ],
    balanced: ["No accessory gives {a} a clear focus.", "The finishing around {a} looks like an afterthought."],
    brutal: ["The finishing around {a} was phoned in, on bad reception.", "{a} asked for backup and got an intern."],
  },
  "accessories.couldFinish": {
    gist: "it could take one more detail",
    supportive: ["{a} could carry one more special detail.", "There's room for a little signature touch with {a}."],
    balanced: ["{a} could take one stronger detail.", "The finishing around {a} is correct, but quiet."],
    brutal: [
      "{a} {a:is} one good detail short of memorable.",
      "The finishing on {a} is fine. Nobody writes songs about fine.",
    ],
  },
} satisfies Record<string, FindingPhrase>;
