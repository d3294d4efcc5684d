import type { Phrase } from "../phrase";

export const TWEAK_PHRASES = {
  "now.tuck": {
    supportive: [
      "If {a.short} {a:is} untucked, try tucking {a:them} into {b.short} for a cleaner line.",
      "If you haven't already, tuck in {a.short} and see how the shape sharpens.",
      "If {a.short} {a:hangs} loose, a quick tuck at the front will do wonders.",
    ],
    balanced: [
      "If {a.short} {a:is} untucked, tuck {a:them} in to set a waistline.",
      "If {a.short} {a:hangs} over {b.short}, tuck at least the front.",
      "If it isn't done already, tuck {a.short} into {b.short}.",
    ],
    brutal: [
      "If {a.short} {a:is} untucked, tuck {a:them}. It's free.",
      "If {a.short} {a:is} roaming loose, return {a:them} to {b.short}.",
      "If you haven't tucked {a.short}, do. Four seconds. I'll wait.",
    ],
  },
  "now.frontTuck": {
    supportive: [
      "If {a.short} {a:hangs} loose, tuck just the front into {b.short} for an easy bit of shape.",
      "If there's enough length, try a little front tuck with {a.short}.",
    ],
    balanced: [
      "If {a.short} {a:covers} the top of {b.short}, tuck the front inch or two.",
      "If {a.short} {a:hangs} loose, fold the hem under so that it ends higher.",
    ],
    brutal: [
      "If {a.short} {a:is} just hanging there, tuck the front. Pretend it happened by itself.",
      "If {a.short} {a:is} untucked, shove the front in. Stylists charge for that.",
    ],
  },
  "now.loosenTuck": {
    supportive: ["If {a.short} {a:is} tucked in tight, ease an inch back out for a softer line above {b.short}."],
    balanced: ["If {a.short} {a:is} tucked tight, pull out an inch so that {a:it} {a:falls} softly over {b.short}."],
    brutal: ["If {a.short} {a:is} crammed into {b.short}, give an inch back. Parole suits {a:them}."],
  },
  "now.rollSleeves": {
    supportive: [
      "If the sleeves of {a.short} are long and down, roll them twice for an easy finish.",
      "If {a.short} {a:has} long sleeves, a couple of neat rolls will look lovely.",
    ],
    balanced: [
      "If the sleeves of {a.short} are long, roll them in two flat turns.",
      "If {a.short} {a:has} full sleeves, roll them to just under the elbow.",
    ],
    brutal: [
      "If {a.short} {a:has} long sleeves, roll them. Look like you do things.",
      "If the sleeves of {a.short} are down, roll them. Evenly, please.",
    ],
  },
  "now.pushSleeves": {
    supportive: [
      "If the sleeves of {a.short} are down, push them up a little for an easier shape.",
      "If {a.short} {a:has} long sleeves, nudge them up and the whole look lightens.",
    ],
    balanced: [
      "If the sleeves of {a.short} are down, push them up to break the line.",
      "If {a.short} {a:has} full sleeves, push them up a few inches.",
    ],
    brutal: [
      "If the sleeves of {a.short} are down, shove them up. Instant personality.",
      "If {a.short} {a:has} long sleeves, push them up. Cheapest tailoring there is.",
    ],
  },
  "now.open": {
    supportive: [
      "If {a.short} {a:is} done up, wear {a:them} open so that {b.short} can show.",
      "If you've closed {a.short}, try {a:them} open for a longer line.",
    ],
    balanced: [
      "If {a.short} {a:is} closed, open {a:them} to show more of {b.short}.",
      "If {a.short} {a:is} fastened, wear {a:them} open for a vertical line.",
    ],
    brutal: [
      "If {a.short} {a:is} shut, open {a:them}. {b.short} {b:has} served enough time.",
      "If {a.short} {a:is} closed, open {a:them}. It's an outfit, not a vault.",
    ],
  },
  "now.fasten": {
    supportive: [
      "If {a.short} {a:fastens}, try one button done up for a neater shape.",
      "If {a.short} {a:is} open, see how {a:it} {a:looks} fastened at the middle.",
    ],
    balanced: [
      "If {a.short} {a:is} open, fasten {a:them} at the middle to sharpen the line.",
      "If {a.short} {a:has} buttons, close one while you stand.",
    ],
    brutal: [
      "If {a.short} {a:has} a button, use it. It's not a decoration.",
      "If {a.short} {a:is} flapping open, do up one button. One.",
    ],
  },
  "now.cuff": {
    supportive: [
      "If {a.short} bunch at the bottom, one neat cuff will show off {b.short}.",
      "If {a.short} run long, turn the hems up once above {b.short}.",
    ],
    balanced: [
      "If {a.short} bunch over {b.short}, cuff them once.",
      "If the hems of {a.short} touch {b.short}, turn them up an inch.",
    ],
    brutal: [
      "If {a.short} are puddling on {b.short}, cuff them.",
      "If {a.short} bunch at the bottom, cuff them. Accordions are for music.",
    ],
  },
  "now.leave": {
    supportive: [
      "Try it without {a.short}, and see how much lighter it feels.",
      "You could leave {a.short} behind for this one.",
    ],
    balanced: ["Leave {a.short} off.", "Go without {a.short} this time."],
    brutal: ["Give {a.short} the day off.", "{a.short} can stay home and think about things."],
  },
  "now.dropLayer": {
    supportive: [
      "Slip off {a.short} and let {b.short} take the lead.",
      "Try it without {a.short}, so that {b.short} can be seen.",
    ],
    balanced: ["Take off {a.short} and let {b.short} lead.", "Drop {a.short}; {b.short} {b:works} better alone."],
    brutal: ["Take off {a.short}. {b.short} can handle this.", "Remove {a.short} and free {b.short}."],
  },
  "now.hem": {
    supportive: [
      "Take a few steps in {a.short} to be sure the hem clears the floor.",
      "Try a stair or two in {a.short} before you go, so the hem won't surprise you.",
    ],
    balanced: [
      "Walk a few steps in {a.short} and check that the hem clears the floor.",
      "Test the hem of {a.short} on a stair before you leave.",
    ],
    brutal: [
      "Test {a.short} on some stairs now, while there are no witnesses.",
      "Check that the hem of {a.short} clears the floor. The venue has its own mop.",
    ],
  },
  "now.tie": {
    supportive: [
      "Snug up the knot of {a.short} and center it just before you walk in.",
      "Give {a.short} a last little straighten at the door.",
    ],
    balanced: [
      "Tighten the knot of {a.short} and center it in the collar.",
      "Check that {a.short} {a:sits} straight, with the knot right up.",
    ],
    brutal: [
      "Center the knot of {a.short}. Everyone notices and nobody tells you.",
      "Check the knot on {a.short}. It drifts when unsupervised.",
    ],
  },
  "now.belt": {
    supportive: [
      "If {a.short} {a:sits} loose, take {a:them} in a notch and center the fastening for a neater shape.",
      "If {a.short} {a:has} slipped, settle {a:them} level again; it sharpens the whole outline.",
    ],
    balanced: [
      "If {a.short} {a:sits} low or loose, raise {a:them} an inch and set {a:them} level.",
      "If {a.short} {a:has} a loose end, secure it so that the line stays clean.",
    ],
    brutal: [
      "If {a.short} {a:has} wandered off center, march {a:them} back.",
      "If the end of {a.short} is flapping, secure it. It's not a tail.",
    ],
  },
  "now.cleanShoes": {
    supportive: [
      "Give {a.short} a quick wipe before you go; it lifts everything.",
      "If {a.short} have any scuffs, a minute with a cloth will freshen the whole look.",
    ],
    balanced: ["Wipe down {a.short} before you leave.", "If {a.short} are scuffed, give them a minute with a cloth."],
    brutal: ["Wipe {a.short}. People look down.", "If {a.short} are scuffed, clean them. They're not a diary."],
  },
  "now.bagInHand": {
    supportive: [
      "If {a} {a:is} on a strap, carry {a:them} by hand for {event}, so that nothing cuts across {b}.",
      "For {event}, try holding {a} low at your side, where {a:it} won't pull at {b}.",
    ],
    balanced: [
      "If {a} {a:is} on a strap, carry {a:them} by hand: for {event}, {b} {b:looks} dressier with no line across {b:them}.",
      "For {event}, hold {a} at your side, clear of the front of {b}.",
    ],
    brutal: [
      "If {a} {a:is} strapped across {b}, carry {a:them} instead. You're off to {event}, not a paper route.",
      "For {event}, keep {a} down at your side. {b} didn't come here to be a coat hook.",
    ],
  },
  "now.bagAcross": {
    supportive: ["If {a} {a:has} a long strap, wear {a:them} crosswise: the diagonal gives {b} an easy daytime line."],
    balanced: ["If {a} {a:has} a long strap, wear {a:them} crosswise, so that the diagonal breaks up {b}."],
    brutal: ["If {a} {a:has} a long strap, sling {a:them} across {b}. That expanse could use an event."],
  },
  "now.capeLayer": {
    supportive: ["For {event}, try {a} draped on like a cape, with the sleeves empty, so that more of {b} shows."],
    balanced: ["For {event}, drape {a} on with the sleeves empty. It reads dressier, and shows more of {b}."],
    brutal: ["For {event}, wear {a} like a cape, sleeves empty. Useless for doors, excellent for {b}."],
  },
  "now.sitDown": {
    supportive: ["There's a lot of sitting ahead for {event}, so try a chair in {a} and see where the hem lands."],
    balanced: ["Expect a lot of sitting for {event}: try a chair in {a}, and check where the hem lands."],
    brutal: ["Chairs come with {event}. Introduce {a} to one now, and see what the hem does."],
  },
  "now.packBag": {
    supportive: [
      "Keep your ticket and phone at the top of {a.short}, and security will be a breeze.",
      "If {a.short} {a:has} a long strap, wear {a:them} across you to keep both hands free.",
    ],
    balanced: [
      "If {a.short} {a:has} a long strap, wear {a:them} crosswise to free your hands for luggage.",
      "Carry your phone and documents at the top of {a.short}, within reach.",
    ],
    brutal: [
      "Put your documents at the top of {a.short} now, not at the front of the security line.",
      "If {a.short} {a:has} a long strap, sling {a:them} across you. Luggage needs both hands.",
    ],
  },
  "now.lint": {
    supportive: [
      "Run a lint roller over {a}; dark fabric looks so rich when it's spotless.",
      "A quick brush will make {a} look brand new.",
    ],
    balanced: [
      "Go over {a} with a lint roller, since dark cloth shows everything.",
      "Brush down {a} before you leave.",
    ],
    brutal: ["Lint-roll {a}. Dark fabric keeps records.", "Brush {a}, unless the pet is meant to be part of the look."],
  },
  "now.steam": {
    supportive: [
      "If {a.short} {a:has} any creases, two minutes of steam will make {a:them} glow.",
      "If you spot a crease in {a.short}, a quick steam is all it takes.",
    ],
    balanced: [
      "If {a.short} {a:is} creased, steam {a:them} before you go.",
      "If there are fold lines in {a.short}, press them out.",
    ],
    brutal: [
      "If {a.short} {a:is} creased, introduce {a:them} to an iron.",
      "If there's a wrinkle in {a.short}, steam it. It won't \"fall out on the way.\"",
    ],
  },
  "now.foldSleeves": {
    supportive: [
      "If the sleeves of {a.short} are short, fold each up once for a sharper shape.",
      "If {a.short} {a:has} short sleeves, one small turn on each looks really good.",
    ],
    balanced: [
      "If the sleeves of {a.short} are short and loose, fold them once.",
      "If {a.short} {a:has} short sleeves, turn each up an inch to sharpen the line.",
    ],
    brutal: [
      "If {a.short} {a:has} short sleeves, fold them once. Now it's styling.",
      "If the sleeves of {a.short} are flapping, fold them. It's a tee, not a flag.",
    ],
  },
  "now.openCollar": {
    supportive: [
      "If {a.short} {a:is} buttoned to the top, undo one for an easier feel.",
      "If the collar of {a.short} is done up, let it fall open a little.",
    ],
    balanced: [
      "If {a.short} {a:is} fully buttoned, open the top one.",
      "If the collar of {a.short} is closed, open it by one button.",
    ],
    brutal: [
      "If {a.short} {a:is} buttoned to the top, undo one. Nobody is being sworn in.",
      "If the collar of {a.short} is done up, release one button. Just the one.",
    ],
  },
  "now.neatCollar": {
    supportive: [
      "Smooth the collar of {a.short} so that both points lie the same way.",
      "If {a.short} {a:has} more than one button open, close one for extra polish.",
    ],
    balanced: [
      "Press the collar points of {a.short} flat and even.",
      "If {a.short} {a:is} open past the first button, close one more.",
    ],
    brutal: [
      "Make both collar points of {a.short} agree on a direction.",
      "If {a.short} {a:has} two buttons open, that's one too many for {event}.",
    ],
  },
  "now.checkCoat": {
    supportive: [
      "Slip {a.short} off as you arrive, so the rest gets its moment.",
      "Hand {a.short} in at the door, and you'll look that much more dressed up.",
    ],
    balanced: [
      "Take {a.short} off at the door; indoors {a:it} {a:reads} as street wear.",
      "Check {a.short} on arrival, so that what's under {a:them} leads.",
    ],
    brutal: [
      "Surrender {a.short} at the door, or look like you're leaving all night.",
      "{a.short} {a:goes} to the coat check. That's what it's for.",
    ],
  },
  "now.shades": {
    supportive: ["If {a.short} are just for the sun, put them away before you walk in."],
    balanced: ["If {a.short} aren't needed indoors, put them away at the door."],
    brutal: ["If {a.short} are just for show, pocket them at the door. You're not security."],
  },
  "now.pockets": {
    supportive: [
      "If the pockets of {a.short} are full, empty them and the line will smooth right out.",
      "If your phone lives in {a.short}, carry it for a cleaner shape.",
    ],
    balanced: [
      "If the pockets of {a.short} are loaded, empty them for a flat line.",
      "If there are keys or a phone in {a.short}, move them so the cloth lies flat.",
    ],
    brutal: [
      "If the pockets of {a.short} are full, unload. A phone is not a design feature.",
      "If there's a wallet in {a.short}, everyone knows its exact dimensions. Move it.",
    ],
  },
  "now.clasp": {
    supportive: [
      "Turn the clasp of {a.short} to the back, so the nicest part sits in the middle.",
      "If {a.short} {a:adjusts}, set the length so that {a:it} {a:clears} the neckline.",
    ],
    balanced: [
      "Center {a.short}, with the clasp at the back.",
      "If {a.short} {a:adjusts}, set {a:them} clearly above or below the neckline.",
    ],
    brutal: [
      "The clasp of {a.short} goes at the back. It will try to escape.",
      "If {a.short} {a:is} hiding in the neckline, fish {a:them} out.",
    ],
  },
  "now.drape": {
    supportive: [
      "Smooth the folds of {a.short} just before you arrive, so that they fall evenly.",
      "Take a moment to settle {a.short}, so every fold sits where you want it.",
    ],
    balanced: [
      "Settle the folds of {a.short} so that they hang evenly.",
      "Check that {a.short} {a:hangs} level at the front and back.",
    ],
    brutal: [
      "Reset the folds of {a.short} on arrival. Car seats have no respect.",
      "Check the back of {a.short} too. People will see you leave.",
    ],
  },
  "now.moveTest": {
    supportive: [
      "Sit down once in {a.short} before you leave, and adjust anything that shifts.",
      "Check {a.short} from the side too, and smooth whatever has moved.",
    ],
    balanced: [
      "Sit and stand once in {a.short}, then fix whatever shifts.",
      "Check {a.short} from the side and back, and smooth what has moved.",
    ],
    brutal: [
      "Check {a.short} from the back. Everyone else will.",
      "Sit down in {a.short} once now, rather than finding out later.",
    ],
  },
} satisfies Record<string, Phrase>;
