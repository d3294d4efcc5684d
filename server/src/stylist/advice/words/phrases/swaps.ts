import type { Phrase } from "../phrase";

export const SWAP_PHRASES = {
  "swap.replace": {
    supportive: [
      "Try {items} in place of {a.short}, and you're much closer.",
      "If you have {items}, that would be a lovely trade for {a.short}.",
      "Trading {a.short} for {items} would make a real difference.",
    ],
    balanced: ["Swap {a.short} for {items}.", "Replace {a.short} with {items}.", "Wear {items} instead of {a.short}."],
    brutal: [
      "Lose {a.short}. Find {items}.",
      "Retire {a.short} for the day and send in {items}.",
      "{a.short}: out. {items}: in.",
    ],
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
      "Echo the {a.color} of {a.short} in one small accessory, and it will look planned.",
      "Pick up the {a.color} from {a.short} somewhere else, even in something tiny.",
    ],
    balanced: [
      "Repeat the {a.color} of {a.short} in one accessory.",
      "Add one small piece that picks up the {a.color} in {a.short}.",
    ],
    brutal: [
      "Repeat the {a.color} of {a.short} once, so it looks like a plan.",
      "Get {a.short} an accomplice: one more thing in {a.color}.",
    ],
  },
  "swap.twoColors": {
    supportive: ["Start from {a} and keep everything else to two quiet colors."],
    balanced: ["Keep {a} and limit the rest to two neutrals."],
    brutal: ["Keep {a}. Everything else gets two neutrals and no appeals."],
  },
  "swap.belt": {
    supportive: [
      "{item} with {a.short} would pull it together nicely.",
      "Try {item} with {a.short} for a little definition.",
    ],
    balanced: ["Add {item} to {a.short} to mark a waistline.", "Finish {a.short} with {item}."],
    brutal: ["Put {item} on {a.short}. Draw a line somewhere.", "Get {a.short} {item}. Even outfits need boundaries."],
  },
  "swap.layer": {
    supportive: ["Pop {item} over {a}, and it will feel just right.", "{item} over {a} would be a lovely addition."],
    balanced: ["Add {item} over {a}.", "Layer {item} over {a}."],
    brutal: ["Put {item} over {a}. It solves more than you'd think.", "{a} {a:needs} supervision. Add {item}."],
  },
  "swap.add": {
    supportive: ["{item} would be a lovely touch with {a}.", "Try adding {item} to go with {a}."],
    balanced: ["Add {item} to finish {a}.", "Pair {a} with {item}."],
    brutal: ["Add {item}, so {a} {a:has} someone to talk to.", "Give {a} {item}. Minimal effort, visible result."],
  },
  "swap.watch": {
    supportive: [
      "A watch or a simple bracelet would finish {a} nicely.",
      "Slip on a watch or a bracelet to give {a} a little polish.",
    ],
    balanced: ["Add a watch or one bracelet to finish {a}.", "Give {a} one metal detail, such as a watch."],
    brutal: [
      "Add a watch, so {a} {a:looks} like {a:it} {a:has} somewhere to be.",
      "One watch or bracelet. {a} can't do this alone.",
    ],
  },
  "swap.chain": {
    supportive: ["A simple chain would look lovely with {a}.", "Try a fine chain or pendant at the neckline of {a}."],
    balanced: ["Add a simple chain at the neckline of {a}.", "Give {a} a focal point with one chain or pendant."],
    brutal: ["The neckline of {a} is vacant. Rent it to a chain.", "Add one chain to {a}. One. This isn't a heist."],
  },
  "swap.oneFocus": {
    supportive: [
      "Choose one standout accessory to go with {a}, and keep the others simple.",
      "Pick one piece you love to wear with {a}, and let it be the star.",
    ],
    balanced: [
      "Choose one stronger accessory for {a} and keep the rest quiet.",
      "Give {a} one accessory with real color or shine.",
    ],
    brutal: ["Get {a} one accessory with an opinion.", "Pick one accessory worthy of {a}. The rest are extras."],
  },
  "swap.shoesOn": {
    supportive: ["Add the shoes you plan to wear with {a}, and check it again."],
    balanced: ["Put on the shoes that go with {a}, then check again."],
    brutal: ["Introduce {a} to a pair of shoes and try again."],
  },
  "swap.closerCut": {
    supportive: [
      "Try a neater cut in place of {a}, so the shape comes through.",
      "Something like {a.short}, cut a little closer, would balance it nicely.",
    ],
    balanced: ["Swap {a} for a closer cut.", "Wear a more structured version of {a}."],
    brutal: ["Find a version of {a} with less acreage.", "Trade {a} for something that has heard of a seam."],
  },
  "swap.easierCut": {
    supportive: ["Try an easier cut in place of {a}, so the fabric can fall smoothly."],
    balanced: ["Swap {a} for a cut with more ease."],
    brutal: ["Trade {a} for a cut that lets the fabric hang."],
  },
  "swap.shorter": {
    supportive: [
      "A shorter version of {a} would open the whole look up.",
      "Try something cropped a little higher in place of {a}.",
    ],
    balanced: ["Swap {a} for a shorter cut.", "Replace {a} with something that ends higher."],
    brutal: ["Find a version of {a} that knows when to end.", "Same as {a}, but the abridged edition."],
  },
  "swap.tailor": {
    supportive: [
      "A small alteration to {a}, or a crisper cut, would make all the difference.",
      "Next time, try {a.short} in a slightly more structured cut.",
    ],
    balanced: [
      "Have {a} adjusted, or choose a more structured cut.",
      "Try {a.short} in a firmer fabric that holds a line.",
    ],
    brutal: ['Take {a} to a tailor and just say "help."', "Find a version of {a} with a backbone."],
  },
  "swap.rethink.everyday": {
    supportive: [
      "Save {a} for a bigger day, and reach for easy cotton or denim.",
      "Keep one special piece, and make the rest simpler than {a}.",
    ],
    balanced: [
      "Trade {a} for something simple in cotton or denim.",
      "Replace {a} with a plainer, easier daytime piece.",
    ],
    brutal: ["Put {a} back and find some cotton. It's just a day.", "Save {a} for an audience. Today needs denim."],
  },
  "swap.rethink.date": {
    supportive: [
      "Trade {a} for something soft and a little special, like a fine knit or satin.",
      "Try one piece in a richer fabric in place of {a}.",
    ],
    balanced: [
      "Replace {a} with one evening piece, such as a fine knit or satin.",
      "Swap {a} for something simple in a richer fabric.",
    ],
    brutal: [
      "Trade {a} for something that suggests you like this person. A fine knit will do.",
      "Replace {a} with silk or a good knit. Act interested.",
    ],
  },
  "swap.rethink.work": {
    supportive: [
      "Trade {a} for something simple and tailored, and you'll be set.",
      "A plain, tailored piece in place of {a} would feel right at work.",
    ],
    balanced: ["Replace {a} with a plain, tailored piece.", "Swap {a} for simple tailoring in navy or gray."],
    brutal: [
      "Replace {a} with something tailored and dull. Dull gets paid.",
      "Swap {a} for plain tailoring. Be interesting after five.",
    ],
  },
  "swap.rethink.travel": {
    supportive: [
      "Pack {a} for when you arrive, and travel in something soft and stretchy.",
      "Let {a} ride in the suitcase, and wear soft layers for the trip.",
    ],
    balanced: ["Pack {a} and travel in soft, crease-proof layers.", "Swap {a} for jersey or knit until you arrive."],
    brutal: [
      "{a} {a:goes} in the suitcase. You go in something with stretch.",
      "Check {a} in as luggage and wear something you can nap in.",
    ],
  },
  "swap.rethink.party": {
    supportive: [
      "Trade {a} for something with a bit of shine or rich color.",
      "Something in satin or velvet in place of {a} would feel so festive.",
    ],
    balanced: [
      "Replace {a} with one piece in satin, velvet or a strong color.",
      "Swap {a} for something with shine or a sharper cut.",
    ],
    brutal: [
      "Trade {a} for something that reflects light.",
      "Replace {a} with satin or velvet. Look like you were invited.",
    ],
  },
  "swap.rethink.formal": {
    supportive: [
      "Save {a} for another day, and start from a dark suit or your dressiest evening wear.",
      "This one calls for a fresh start: dark tailoring or evening wear in place of {a}.",
    ],
    balanced: [
      "Set {a} aside and start from a dark suit or full evening wear.",
      "Change out of {a} into dark tailoring or evening wear.",
    ],
    brutal: [
      "No tweak saves {a} here. Dark suit or evening wear, from scratch.",
      "Hang up {a} and start again with evening wear. Borrow it if you must.",
    ],
  },
  "swap.traditional.simpler": {
    supportive: [
      "The same style as {a} in a light, plain fabric would be perfect for {event}.",
      "Keep the style of {a}, and choose a lighter everyday version.",
    ],
    balanced: [
      "Wear the same style as {a} in a lighter, plainer fabric.",
      "Choose an everyday version of {a} for {event}.",
    ],
    brutal: [
      "Same style as {a}, lighter fabric. Save this one for people who deserve it.",
      "Send in the everyday version of {a}. This one is too good for {event}.",
    ],
  },
  "swap.traditional.finer": {
    supportive: [
      "The same style as {a} in a richer fabric would be wonderful for {event}.",
      "Keep the style of {a}, and reach for a more festive version.",
    ],
    balanced: ["Wear the same style as {a} in a richer fabric.", "Choose a version of {a} with a finer weave or trim."],
    brutal: ["Same style as {a}, but bring out the good one.", "Keep the style of {a} and raise the thread count."],
  },
} satisfies Record<string, Phrase>;
