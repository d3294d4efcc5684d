import type { Phrase } from "../phrase";

export const SWAP_PHRASES = {
  "swap.replace": {
    supportive: [
      "Try {items} in place of {a}, and you're much closer.",
      "If you have {items}, that would be a lovely trade for {a}.",
      "Trading {a} for {items} would make a real difference.",
    ],
    balanced: ["Swap {a} for {items}.", "Replace {a} with {items}.", "Wear {items} instead of {a}."],
    brutal: ["Lose {a}. Find {items}.", "Retire {a} for the day and send in {items}.", "{a}: out. {items}: in."],
  },
  "swap.recolor": {
    supportive: [
      "Try {a.short} in {color} instead, and watch it all come together.",
      "If you have something like {a.short} in {color}, give that a go.",
    ],
    balanced: ["Switch {a} for the same thing in {color}.", "Wear {a.short} in {color} instead."],
    brutal: [
      "Same idea as {a.short}, but in {color}. See? Easy.",
      "Trade {a} for {color}, and we'll say no more about it.",
    ],
  },
  "swap.plain": {
    supportive: [
      "Try plain {color} in place of {a}, so the eye can rest.",
      "Something in solid {color} instead of {a} would calm things nicely.",
    ],
    balanced: ["Swap {a} for a plain version in {color}.", "Replace {a} with solid {color}."],
    brutal: ["Trade {a} for plain {color}. Enjoy the silence.", "Bench {a}. Solid {color} takes over."],
  },
  "swap.accent": {
    supportive: [
      "Add one small thing in {color} next to {a}, and it will all wake up.",
      "A touch of {color} would be gorgeous with {a}.",
    ],
    balanced: ["Add one accessory in {color} against {a}.", "Put one small {color} accent next to {a}."],
    brutal: [
      "Add something {color} to {a}. One thing. You'll survive.",
      "Introduce {a} to {color}. It's called a color.",
    ],
  },
  "swap.repeat": {
    supportive: [
      "Echo the {a.color} of {a.bare} in one small accessory, and it will look planned.",
      "Pick up the {a.color} from {a.bare} somewhere else, even in something tiny.",
    ],
    balanced: [
      "Repeat the {a.color} of {a.bare} in one accessory.",
      "Add one small piece that picks up the {a.color} in {a.short}.",
    ],
    brutal: [
      "Repeat the {a.color} of {a.bare} once, so it looks like a plan.",
      "Get {a.short} an accomplice: one more thing in {a.color}.",
    ],
  },
  "swap.twoColors": {
    supportive: ["Start from {a.short} and keep everything else to two quiet colors."],
    balanced: ["Keep {a.short} and limit the rest to two neutrals."],
    brutal: ["Keep {a.short}. Everything else gets two neutrals and no appeals."],
  },
  "swap.belt": {
    supportive: [
      "{item} with {a.short} would pull it together nicely.",
      "Try {item} with {a.short} for a little definition.",
    ],
    balanced: ["Add {item} to {a.short} to mark a waistline.", "Finish {a.short} with {item}."],
    brutal: [
      "Put {item} on {a.short}. Draw a line somewhere.",
      "{a.short} {a:needs} {item}. Even outfits need boundaries.",
    ],
  },
  "swap.layer": {
    supportive: ["Pop {item} over {a}, and it will feel just right.", "{item} over {a} would be a lovely addition."],
    balanced: ["Add {item} over {a}.", "Layer {item} over {a}."],
    brutal: ["Put {item} over {a}. It solves more than you'd think.", "{a} {a:needs} supervision. Add {item}."],
  },
  "swap.scarf": {
    supportive: ["{item} would be a lovely touch with {a}.", "Try adding {item} to go with {a}."],
    balanced: ["Add {item} to finish {a}.", "Pair {a} with {item}."],
    brutal: ["Add {item}, so {a} {a:has} someone to talk to.", "Give {a} {item}. Minimal effort, visible result."],
  },
  "swap.watch": {
    supportive: [
      "A {metal} watch or bracelet would finish {a.short} nicely.",
      "Slip on a {metal} watch or bracelet to give {a.short} a little polish.",
    ],
    balanced: [
      "Add a {metal} watch or bracelet to finish {a.short}.",
      "Give {a.short} one {metal} detail, such as a watch.",
    ],
    brutal: [
      "Add a {metal} watch, so {a.short} {a:looks} like {a:it} {a:has} somewhere to be.",
      "Add one {metal} watch or bracelet. {a.short} can't do this alone.",
    ],
  },
  "swap.chain": {
    supportive: [
      "A simple {metal} chain would look lovely with {a.short}.",
      "Try a fine {metal} chain or pendant at the neckline of {a.short}.",
    ],
    balanced: [
      "Add a simple {metal} chain at the neckline of {a.short}.",
      "Give {a.short} a focal point with one {metal} chain or pendant.",
    ],
    brutal: [
      "Hang a {metal} chain on {a.short}. Give people something to look at.",
      "Add one {metal} chain to {a.short}. One. This isn't a heist.",
    ],
  },
  "swap.oneFocus": {
    supportive: [
      "One standout {metal} piece, like a ring or a pin, would look lovely with {a}.",
      "Try a single bold {metal} accessory with {a}, and let it be the star.",
    ],
    balanced: [
      "Set one {metal} accessory, such as a ring or a pin, against {a}.",
      "Give {a} one clear focal point in {metal}, such as a ring or a pin.",
    ],
    brutal: [
      "Get {a} one {metal} accessory with an opinion. A ring will do.",
      "One good {metal} ring or pin next to {a}. That's the whole assignment.",
    ],
  },
  "swap.shoesOn": {
    supportive: ["Add the shoes you plan to wear with {a.short}, and check it again."],
    balanced: ["Put on the shoes that go with {a.short}, then check again."],
    brutal: ["Introduce {a.short} to a pair of shoes and try again."],
  },
  "swap.closerCut": {
    supportive: [
      "Try a neater cut in place of {a.short}, so the shape comes through.",
      "Something like {a.short}, cut a little closer, would balance it nicely.",
    ],
    balanced: ["Swap {a.short} for a closer cut.", "Wear a more structured version of {a.short}."],
    brutal: [
      "Find a version of {a.short} with less acreage.",
      "Trade {a.short} for something that has heard of a seam.",
    ],
  },
  "swap.easierCut": {
    supportive: ["Try an easier cut in place of {a.short}, so the fabric can fall smoothly."],
    balanced: ["Swap {a.short} for a cut with more ease."],
    brutal: ["Trade {a.short} for a cut that lets the fabric hang."],
  },
  "swap.shorter": {
    supportive: [
      "A shorter version of {a.short} would open the whole look up.",
      "Try something cropped a little higher in place of {a.short}.",
    ],
    balanced: ["Swap {a.short} for a shorter cut.", "Replace {a.short} with something that ends higher."],
    brutal: ["Find a version of {a.short} that knows when to end.", "Same as {a.short}, but the abridged edition."],
  },
  "swap.lengths": {
    supportive: ["Try {a.short} in a different length, so that the outfit breaks in just one place."],
    balanced: ["Change the length of {a.short}, so that the outfit has one clear break."],
    brutal: ["Pick a new length for {a.short}. One dividing line per outfit."],
  },
  "swap.classic": {
    supportive: ["A more tailored version of {a.short}, in a smooth, plain fabric, would get you there."],
    balanced: ["Keep the idea of {a.short}, in a more tailored cut and a smooth, plain fabric."],
    brutal: ["Same idea as {a.short}, but tailored, plain and employable."],
  },
  "swap.tailor": {
    supportive: [
      "Next time, try {a.short} in a slightly more structured cut.",
      "A crisper cut of {a.short} would make all the difference.",
    ],
    balanced: [
      "Choose a more structured cut of {a.short}.",
      "Try {a.short} in a trimmer cut, with less cloth to manage.",
    ],
    brutal: ["Find a version of {a.short} with a backbone.", "Same as {a.short}, in a cut that has made up its mind."],
  },
  "swap.rethink.everyday": {
    supportive: [
      "Save {a.short} for a bigger day, and reach for easy cotton or denim.",
      "Something plainer and easier than {a.short} would suit today.",
    ],
    balanced: [
      "Trade {a.short} for something simple in cotton or denim.",
      "Replace {a.short} with a plainer, easier daytime piece.",
    ],
    brutal: [
      "Put {a.short} back and find some cotton. It's just a day.",
      "Save {a.short} for an audience. Today needs denim.",
    ],
  },
  "swap.rethink.date": {
    supportive: [
      "Trade {a.short} for something soft and a little special, in a fine knit or satin.",
      "Try a richer fabric in place of {a.short}.",
    ],
    balanced: [
      "Replace {a.short} with evening fabrics, such as fine wool or satin.",
      "Swap {a.short} for simple shapes in a richer fabric.",
    ],
    brutal: [
      "Trade {a.short} for fabrics that suggest you like this person. Fine wool will do.",
      "Replace {a.short} with silk or fine wool. Act interested.",
    ],
  },
  "swap.rethink.work": {
    supportive: [
      "Trade {a.short} for something simple and tailored, and you'll be set.",
      "A plain, tailored piece in place of {a.short} would feel right at work.",
    ],
    balanced: [
      "Replace {a.short} with a plain, tailored piece.",
      "Swap {a.short} for simple tailoring in navy or gray.",
    ],
    brutal: [
      "Replace {a.short} with something tailored and dull. Dull gets paid.",
      "Swap {a.short} for plain tailoring. Be interesting after five.",
    ],
  },
  "swap.rethink.travel": {
    supportive: [
      "Pack {a.short} for when you arrive, and travel in something soft and stretchy.",
      "Let {a.short} ride in the suitcase, and wear soft layers for the trip.",
    ],
    balanced: [
      "Pack {a.short} and travel in soft, crease-proof layers.",
      "Swap {a.short} for jersey or knit until you arrive.",
    ],
    brutal: [
      "{a.short} {a:goes} in the suitcase. You go in something with stretch.",
      "Check {a.short} in as luggage and wear something you can nap in.",
    ],
  },
  "swap.rethink.party": {
    supportive: [
      "Trade {a.short} for something with a bit of shine or rich color.",
      "Something in satin or velvet in place of {a.short} would feel so festive.",
    ],
    balanced: [
      "Replace {a.short} with one piece in satin, velvet or a strong color.",
      "Swap {a.short} for something with shine or a sharper cut.",
    ],
    brutal: [
      "Trade {a.short} for something that reflects light.",
      "Replace {a.short} with satin or velvet. Look like you were invited.",
    ],
  },
  "swap.rethink.formal": {
    supportive: [
      "Save {a.short} for another day, and start from a dark suit or your dressiest evening wear.",
      "This one calls for a fresh start: dark tailoring or evening wear in place of {a.short}.",
    ],
    balanced: [
      "Set {a.short} aside and start from a dark suit or full evening wear.",
      "Change out of {a.short} into dark tailoring or evening wear.",
    ],
    brutal: [
      "No tweak saves {a.short} here. Dark suit or evening wear, from scratch.",
      "Hang up {a.short} and start again with evening wear. Borrow it if you must.",
    ],
  },
  "swap.traditional.simpler": {
    supportive: [
      "The same style as {a.short} in a light, plain fabric would be perfect for {event}.",
      "Keep the style of {a.short}, and choose a lighter everyday version.",
    ],
    balanced: [
      "Wear the same style as {a.short} in a lighter, plainer fabric.",
      "Choose an everyday version of {a.short} for {event}.",
    ],
    brutal: [
      "Same style as {a.short}, lighter fabric. Save this one for people who deserve it.",
      "Send in the everyday version of {a.short}. This one is too good for {event}.",
    ],
  },
  "swap.traditional.finer": {
    supportive: [
      "The same style as {a.short} in a richer fabric would be wonderful for {event}.",
      "Keep the style of {a.short}, and reach for a more festive version.",
    ],
    balanced: [
      "Wear the same style as {a.short} in a richer fabric.",
      "Choose a version of {a.short} with a finer weave or trim.",
    ],
    brutal: [
      "Same style as {a.short}, but bring out the good one.",
      "Keep the style of {a.short} and raise the thread count.",
    ],
  },
} satisfies Record<string, Phrase>;
