import type { Voice } from "@outfit-rating/contract";

/** `passable` is ready with a modest total or a small fault, and `far` is one change away with a poor occasion mark. */
export type Standing = "ready" | "passable" | "near" | "far" | "startOver";

/** Each takes the review's main `{point}`, which is a clause. */
export const VERDICTS: Record<Standing, Record<Voice, string[]>> = {
  ready: {
    supportive: [
      "You're ready for {event}, and {point}.",
      "You're ready, and it's lovely how {point}.",
      "{point}. You're ready, so enjoy it.",
      "Go and enjoy {event}: you're ready, and {point}.",
      "You're ready. Best of all, {point}.",
      "Nicely done: {point}, and you're ready.",
      "You have an eye for this: {point}. You're ready.",
      "Trust this one. {point}, and you're ready.",
    ],
    balanced: [
      "You're ready for {event}: {point}.",
      "You're ready. {point}.",
      "{point}, and you're ready for {event}.",
      "This works for {event}: {point}. You're ready.",
      "Nothing needs changing: {point}. You're ready.",
      "You're ready, mainly because {point}.",
      "Wear it as it is. {point}, and you're ready.",
      "Right for {event}, and {point}. You're ready.",
    ],
    brutal: [
      "You're ready. Annoyingly, {point}.",
      "I came to complain, but {point}. You're ready.",
      "{point}. You're ready, so stop fishing.",
      "Fine, you're ready for {event}: {point}.",
      "You're ready, and I'll admit that {point}.",
      "No roast today: {point}. You're ready.",
      "{point}, and I suspect you knew. You're ready.",
      "Leave the mirror alone: {point}, and you're ready.",
    ],
  },
  passable: {
    supportive: [
      "You're ready for {event} in an easygoing way: {point}.",
      "This will do nicely, and you're ready: {point}.",
      "{point}, and any change is up to you. You're ready.",
      "You're ready, with room to play next time: {point}.",
    ],
    balanced: [
      "You're ready, with a little room to improve: {point}.",
      "Good enough for {event}: {point}. You're ready.",
      "{point}. It is not perfect, but you're ready.",
      "This will do for {event}, and {point}. You're ready.",
    ],
    brutal: [
      "You're ready, in the way that toast is dinner. At least {point}.",
      "I have seen worse. {point}, and you're ready.",
      "It passes for {event}, and {point}. You're ready, not memorable.",
      "{point}, which is the highlight. You're ready.",
    ],
  },
  near: {
    supportive: [
      "So close for {event}. It's just that {point}.",
      "A good base, with one thing to fix: {point}.",
      "You're one change away: {point}.",
      "Most of this works already, though {point}.",
      "Nearly there. The one snag is that {point}.",
      "{point}, and that is easy to fix.",
    ],
    balanced: [
      "Close, but {point}.",
      "Nearly there, except that {point}.",
      "One thing to fix first: {point}.",
      "Most of it works, but {point}.",
      "{point}. Fix that first.",
      "A sound outfit with a catch: {point}.",
    ],
    brutal: [
      "You nearly got away with it, but {point}.",
      "{point}, and everyone will notice.",
      "So close, and yet {point}.",
      "Someone has to tell you: {point}.",
      "A decent outfit, sabotaged: {point}.",
      "Not so fast. {point}.",
    ],
  },
  far: {
    supportive: [
      "Not there yet, mostly because {point}.",
      "This can get there. To begin with, {point}.",
      "One change will help a lot, since {point}.",
      "{point}, so start there and it will lift quickly.",
      "It suits another day better: {point}.",
      "Worth a second try, because {point}.",
    ],
    balanced: [
      "Not right yet: {point}.",
      "This misses, mainly because {point}.",
      "{point}. Change that before you go.",
      "It needs a change first: {point}.",
      "Off the mark as it stands: {point}.",
      "The main problem is that {point}.",
    ],
    brutal: [
      "No. {point}.",
      "{point}, and you know it.",
      "Step away from the door: {point}.",
      "Did you read the invitation? {point}.",
      "Bold of you, given that {point}.",
      "I'll be quick: {point}.",
    ],
  },
  startOver: {
    supportive: [
      "Save this one for another day: for {event}, {point}.",
      "A fresh start will serve you better, since {point}.",
      "{point}, so let's build something new for {event}.",
      "Good clothes, wrong day: {point}.",
      "For {event}, begin again: {point}.",
      "You'll feel better in something else, because {point}.",
      "Keep this for later. For {event}, {point}.",
      "This needs more than a tweak, as {point}.",
    ],
    balanced: [
      "Start over for {event}: {point}.",
      "No single change will do: {point}.",
      "{point}, so {event} needs a different outfit.",
      "The wrong outfit for {event}: {point}.",
      "This needs a full change, because {point}.",
      "For {event}, {point}. Start again.",
      "One swap won't fix it: {point}.",
      "Choose another outfit, since {point}.",
    ],
    brutal: [
      "Back to the closet: {point}.",
      "For {event}? {point}. Start over.",
      "{point}. There is no saving this one.",
      "Wrong closet entirely: {point}.",
      "I'd say swap one thing, but {point}.",
      "Turn around and try again: {point}.",
      "This is an outfit for some other event: {point}.",
      "Delete it and start over: {point}.",
    ],
  },
};
