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
    gist: "the dark shoes ground the lighter clothes",
    supportive: ["{a} ground {b} really nicely.", "{a} give {b} a lovely firm finish."],
    balanced: ["{a} anchor the lighter weight of {b}.", "{a} make a firm base under {b}."],
    brutal: ["{a} are what stops {b} from floating away.", "{a} keep {b} from getting ideas."],
  },
  "accessories.shoesLighten": {
    gist: "the pale shoes lift the darker clothes",
    supportive: ["{a} brighten up {b} so nicely.", "{a} add a fresh finish under {b}."],
    balanced: ["{a} lift the dark weight of {b}.", "{a} make a crisp break under {b}."],
    brutal: ["{a} are the light at the end of {b}.", "{a} turned the lights on under {b}."],
  },
  "accessories.rightShoes": {
    gist: "{a} add the right {quality}",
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
      "{a}, worn voluntarily, and it even suits {b.short}.",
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
    gist: "the hat gives it character",
    supportive: ["{a} {a:brings} real character to {b.short}.", "{a} {a:tops} off {b.short} so nicely."],
    balanced: ["{a} {a:finishes} the outline and {a:suits} {b.short}.", "{a} {a:gives} {b.short} a point of view."],
    brutal: ["{a} {a:works} with {b.short}. I'm as pleased as I ever get.", "{a} {a:gives} {b.short} a plot."],
  },
  "accessories.wrist": {
    gist: "{a.short} {a:shows} some care",
    supportive: ["{a} {a:is} a nice little finishing detail.", "{a} {a:shows} you thought about the small things."],
    balanced: ["{a} {a:adds} one quiet detail.", "{a} {a:finishes} the look without crowding it."],
    brutal: [
      "{a}: proof that you got all the way to the end of getting dressed.",
      "{a} {a:is} a small effort, duly recorded.",
    ],
  },
  "accessories.necklace": {
    gist: "the necklace gives the neckline a focus",
    supportive: ["{a} {a:is} a lovely little detail with {b.short}.", "{a} {a:gives} the neckline such a nice focus."],
    balanced: ["{a} {a:adds} detail without competing with {b.short}.", "{a} {a:gives} {b.short} a finished look."],
    brutal: [
      "{a} {a:proves} that you didn't stop at {b.short}.",
      "{a}: small, deliberate, and more than most people manage.",
    ],
  },
  "accessories.bag": {
    gist: "{a} {a:suits} {b}",
    supportive: [
      "{a} {a:goes} so well with {b.short}.",
      "{a} {a:makes} the whole thing feel complete.",
      "{a} {a:is} a really good partner for {b.short}.",
    ],
    balanced: [
      "{a} {a:suits} {b.short} and {a:completes} the look.",
      "{a} {a:reads} as part of the outfit, not an add-on.",
      "{a} {a:is} in keeping with {b.short}.",
    ],
    brutal: [
      "{a} {a:looks} chosen, not grabbed on the way out.",
      "{a} {a:carries} your things and a fair share of the outfit.",
      "{a} {a:earns} {a:its} place next to {b.short}.",
    ],
  },
  "accessories.belt": {
    gist: "the belt draws a clean dividing line",
    supportive: [
      "{a} {a:pulls} everything together so neatly.",
      "{a} {a:is} a small touch that does a lot for {b.short}.",
    ],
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
    gist: "the sunglasses add polish",
    supportive: ["{a} add an easy bit of cool to {b.short}.", "{a} are a great finishing touch with {b.short}."],
    balanced: ["{a} sharpen {b.short} with no extra effort.", "{a} add a crisp finish to {b.short}."],
    brutal: [
      "{a} add mystery that {b.short} could never afford alone.",
      "{a}: the cheapest trick in styling, and it works on {b.short}.",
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
    gist: "there are no shoes yet",
    supportive: ["{a} {a:is} still waiting for shoes to finish the story."],
    balanced: ["With no shoes, {a} {a:looks} unfinished."],
    brutal: ["{a}, and no shoes. The outfit ends on a cliffhanger."],
  },
  "accessories.shoesBelow": {
    gist: "{a.short} are more casual than the clothes",
    supportive: [
      "{a} are a little more casual than {b.short}.",
      "{a} don't quite keep up with the polish of {b.short}.",
    ],
    balanced: ["{a} sit a level below {b.short}.", "{a} undercut the polish of {b.short}."],
    brutal: [
      "{b.short} made an effort. {a} did not get the message.",
      "{a} are heckling {b.short} from the cheap seats.",
    ],
  },
  "accessories.shoesAbove": {
    gist: "{a.short} are dressier than the clothes",
    supportive: [
      "{a} are a bit dressier than {b.short}, so they feel separate.",
      "{a} and {b.short} seem to have different plans.",
    ],
    balanced: ["{a} sit two levels above {b.short}.", "{a} are too formal for {b.short}."],
    brutal: [
      "{a} have dinner reservations. {b.short} {b:has} a couch.",
      "{a} are embarrassed to be seen with {b.short}.",
    ],
  },
  "accessories.backpack": {
    gist: "the backpack is more casual than the clothes",
    supportive: [
      "{a} {a:is} handy, but more casual than {b.short}.",
      "{a} {a:takes} a little polish away from {b.short}.",
    ],
    balanced: ["{a} {a:pulls} {b.short} down a level.", "{a} {a:is} too casual beside {b.short}."],
    brutal: ["{a} {a:turns} {b.short} into a school trip.", "{b.short} {b:says} grown-up. {a} {a:says} packed lunch."],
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
    gist: "there is barely an accessory in sight",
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
  "accessories.plainNeckline": {
    gist: "the neckline has no focal point",
    supportive: [
      "The neckline of {a} has room for a little something.",
      "{a} {a:is} a lovely blank canvas up top, with nothing on it yet.",
    ],
    balanced: [
      "The neckline of {a} has no focal point.",
      "{a} {a:is} plain at the neckline, where the eye goes first.",
    ],
    brutal: [
      "The neckline of {a} is a billboard with no ad.",
      "Nothing is happening at the neckline of {a}. I waited.",
    ],
  },
  "accessories.noBelt": {
    gist: "nothing marks the waistline",
    supportive: [
      "{a} could use a little definition at the waistline.",
      "There's room for one more detail at the waistline of {a}.",
    ],
    balanced: ["Nothing finishes the waistline of {a}.", "With no belt in sight, {a} {a:has} no dividing line."],
    brutal: ["The waistline of {a} has been left unattended.", "{a}, no belt in sight. An unguarded border."],
  },
  "accessories.plainCollar": {
    gist: "{a.short} {a:has} nothing at the collar",
    supportive: [
      "{a} could use something soft at the collar.",
      "There's room for a bit of texture at the collar of {a}.",
    ],
    balanced: [
      "{a} {a:is} one large surface, with nothing at the collar to break it.",
      "The collar of {a} has no detail to draw the eye up.",
    ],
    brutal: ["{a} {a:is} a lot of wall with no picture on it.", "The collar of {a} is accepting applications."],
  },
  "accessories.noMetal": {
    gist: "no jewelry or watch catches the light",
    supportive: [
      "{a} could use a little glint of metal to catch the light.",
      "I can't see a watch or jewelry, and {a} would suit a touch of {metal}.",
    ],
    balanced: [
      "No watch or jewelry shows, so nothing catches the light against {a}.",
      "{a} {a:has} no metal in sight to offset the cloth.",
    ],
    brutal: [
      "Not a glint of metal near {a}. Magpies are flying straight past.",
      "{a}, and no watch or jewelry in sight. Were you robbed on the way?",
    ],
  },
  "accessories.idleShoes": {
    gist: "{a.short} add little",
    supportive: [
      "{a} aren't adding as much to {b.short} as they could.",
      "{a} don't quite finish what {b.short} started.",
    ],
    balanced: ["{a} do little for {b.short}.", "{a} don't carry on the idea of {b.short}."],
    brutal: ["{a} are here because they were nearest the door.", "{a} contribute attendance and nothing else."],
  },
  "accessories.unfinished": {
    gist: "no accessory stands out beside {a.short}",
    supportive: ["No accessory stands out beside {a} yet.", "{a} could use one accessory that really catches the eye."],
    balanced: ["No accessory gives {a} a focal point.", "Beside {a}, no accessory is strong enough to register."],
    brutal: [
      "No accessory here is pulling its weight next to {a}.",
      "{a} asked the accessories for backup and got an intern.",
    ],
  },
  "accessories.couldFinish": {
    gist: "it could take a bolder accessory",
    supportive: [
      "{a} could easily carry a bolder accessory.",
      "{a} {a:leaves} room for one accessory that feels like your signature.",
    ],
    balanced: [
      "{a} could take one stronger accessory.",
      "The accessories stay quiet next to {a}, so {a:it} {a:has} no counterpoint.",
    ],
    brutal: [
      "{a} {a:is} one good accessory short of memorable.",
      "The accessories around {a} are fine. Nobody writes songs about fine.",
    ],
  },
} satisfies Record<string, FindingPhrase>;
