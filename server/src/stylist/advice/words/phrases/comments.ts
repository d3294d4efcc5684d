import type { Phrase } from "../phrase";

export const COMMENT_PHRASES = {
  "comment.color.high": {
    supportive: [
      "the palette is lovely: {why}.",
      "You've nailed the palette: {why}.",
      "the palette really sings, because {why}.",
      "You have an eye, and the palette shows it: {why}.",
    ],
    balanced: [
      "the palette works: {why}.",
      "the palette is well judged, because {why}.",
      "High marks for the palette: {why}.",
      "the palette is a strength, since {why}.",
    ],
    brutal: [
      "the palette works, annoyingly: {why}.",
      "I can't fault the palette: {why}.",
      "the palette passes with honors: {why}.",
      "I tried to hate the palette, but {why}.",
    ],
  },
  "comment.color.sound": {
    supportive: ["the palette sits nicely: {why}.", "You're on good ground with the palette: {why}."],
    balanced: ["the palette is sound: {why}.", "the palette holds up, since {why}."],
    brutal: ["the palette commits no crimes: {why}.", "the palette will do: {why}."],
  },
  "comment.color.mixed": {
    supportive: ["the palette is nearly there, but {why}.", "There's promise in the palette, though {why}."],
    balanced: ["the palette only half works: {why}.", "the palette is passable, but {why}."],
    brutal: ["the palette is a shrug: {why}.", "the palette scrapes by, but {why}."],
  },
  "comment.color.low": {
    supportive: ["the palette isn't working for you yet: {why}.", "the palette needs some help, because {why}."],
    balanced: ["the palette doesn't work: {why}.", "the palette costs points, because {why}."],
    brutal: ["the palette is an incident: {why}.", "the palette needs an apology: {why}."],
  },
  "comment.fit.high": {
    supportive: [
      "The fit is a real strength: {why}.",
      "You've got the fit just right: {why}.",
      "This fits you so well: {why}.",
      "Everything falls into place here: {why}.",
    ],
    balanced: [
      "Well fitted: {why}.",
      "The fit is well judged: {why}.",
      "The fit is strong, because {why}.",
      "A precise fit: {why}.",
    ],
    brutal: [
      "The fit is good, and I resent it: {why}.",
      "No complaints, sadly: {why}.",
      "Someone has met a mirror: {why}.",
      "A tailor would find this boring: {why}.",
      "The fit survives cross-examination: {why}.",
    ],
  },
  "comment.fit.sound": {
    supportive: [
      "The fit is working nicely: {why}.",
      "It's a good, comfortable fit: {why}.",
      "You're in a good place with the fit: {why}.",
    ],
    balanced: ["The fit is sound: {why}.", "A reliable fit: {why}.", "The fit works, since {why}."],
    brutal: [
      "The fit is decent, so don't gloat: {why}.",
      "It passes inspection: {why}.",
      "The fit is free to go: {why}.",
    ],
  },
  "comment.fit.mixed": {
    supportive: ["The fit is close, but {why}.", "A small change would help here, because {why}."],
    balanced: ["The fit is middling: {why}.", "The fit is passable, but {why}."],
    brutal: ["The fit is a rough draft: {why}.", "It's on, at least, but {why}."],
  },
  "comment.fit.low": {
    supportive: ["The fit needs some love: {why}.", "The fit isn't helping you yet, because {why}."],
    balanced: ["The fit is off: {why}.", "The fit costs points: {why}."],
    brutal: ["The fit has left no forwarding address: {why}.", "The fit has given up: {why}."],
  },
  "comment.occasion.high": {
    supportive: [
      "This is just right for {event}: {why}.",
      "You read {event} perfectly: {why}.",
      "You're all set for {event}, because {why}.",
    ],
    balanced: [
      "On target for {event}: {why}.",
      "Right for {event}, because {why}.",
      "Well pitched for {event}: {why}.",
    ],
    brutal: [
      "Correct for {event}, against the odds: {why}.",
      "You actually dressed for {event}: {why}.",
      "Cleared for {event}: {why}.",
    ],
  },
  "comment.occasion.sound": {
    supportive: ["This will do nicely for {event}: {why}.", "You'll feel comfortable in this for {event}: {why}."],
    balanced: ["Suitable for {event}: {why}.", "This works for {event}, since {why}."],
    brutal: ["You'll get away with it for {event}: {why}.", "Admissible for {event}: {why}."],
  },
  "comment.occasion.mixed": {
    supportive: ["You're partway to {event}, but {why}.", "It's not far off for {event}, though {why}."],
    balanced: ["Borderline for {event}: {why}.", "Passable for {event}, but {why}."],
    brutal: ["On probation for {event}: {why}.", "A conditional pass for {event}: {why}."],
  },
  "comment.occasion.low": {
    supportive: [
      "This one isn't the best match for {event}: {why}.",
      "I'd pick something else for {event}, because {why}.",
      "It's a stretch for {event}, since {why}.",
    ],
    balanced: [
      "Wrong for {event}: {why}.",
      "This misses the brief for {event}: {why}.",
      "Not suited to {event}, because {why}.",
    ],
    brutal: ["For {event}, no: {why}.", "Denied for {event}: {why}.", "Application for {event} rejected: {why}."],
  },
  "comment.accessories.high": {
    supportive: [
      "Your finishing touches are lovely: {why}.",
      "The details really make it: {why}.",
      "You finished this beautifully: {why}.",
      "The little things are a treat: {why}.",
    ],
    balanced: [
      "Well finished: {why}.",
      "The details add to the look: {why}.",
      "The finishing is strong: {why}.",
      "Good supporting pieces: {why}.",
    ],
    brutal: [
      "The details are suspiciously good: {why}.",
      "You finished the job, for once: {why}.",
      "Fine, the extras earn their keep: {why}.",
      "The supporting cast can act: {why}.",
    ],
  },
  "comment.accessories.sound": {
    supportive: [
      "The details are doing their bit: {why}.",
      "It's nicely finished: {why}.",
      "The little things help: {why}.",
    ],
    balanced: [
      "The finishing is sound: {why}.",
      "The details do their job: {why}.",
      "The supporting pieces are in order: {why}.",
    ],
    brutal: [
      "The details show up for work: {why}.",
      "Adequately finished: {why}.",
      "The supporting cast knows its lines: {why}.",
    ],
  },
  "comment.accessories.mixed": {
    supportive: ["The details could do more for you: {why}.", "There's an easy win here, because {why}."],
    balanced: ["The finishing is only fair: {why}.", "The details fall a little short: {why}."],
    brutal: ["The details are doing the minimum: {why}.", "Finished, in the sense that you stopped: {why}."],
  },
  "comment.accessories.low": {
    supportive: ["The details need some attention: {why}.", "The finishing is holding you back, because {why}."],
    balanced: ["The finishing is weak: {why}.", "The details cost points: {why}."],
    brutal: ["The finishing never clocked in: {why}.", "The details are a cold case: {why}."],
  },
} satisfies Record<string, Phrase>;
