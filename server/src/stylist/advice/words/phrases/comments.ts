import type { Phrase } from "../phrase";

export const COMMENT_PHRASES = {
  "comment.color.high": {
    supportive: [
      "{palette} is lovely: {why}.",
      "You've nailed {palette}: {why}.",
      "{palette} really sings, because {why}.",
    ],
    balanced: [
      "{palette} works: {why}.",
      "{palette} is well judged, because {why}.",
      "Strong use of {palette}: {why}.",
    ],
    brutal: [
      "{palette} works, annoyingly: {why}.",
      "I can't fault {palette}: {why}.",
      "{palette} passes with honors: {why}.",
    ],
  },
  "comment.color.sound": {
    supportive: ["{palette} sits nicely: {why}.", "You're on good ground with {palette}: {why}."],
    balanced: ["{palette} is sound: {why}.", "{palette} holds together, since {why}."],
    brutal: ["{palette} commits no crimes: {why}.", "{palette} will do: {why}."],
  },
  "comment.color.mixed": {
    supportive: ["{palette} is nearly there, but {why}.", "There's promise in {palette}, though {why}."],
    balanced: ["{palette} only half works: {why}.", "{palette} is passable, but {why}."],
    brutal: ["{palette} is a shrug: {why}.", "{palette} scrapes by, but {why}."],
  },
  "comment.color.low": {
    supportive: ["{palette} isn't working for you yet: {why}.", "{palette} needs some help, because {why}."],
    balanced: ["{palette} doesn't hold together: {why}.", "{palette} costs points, because {why}."],
    brutal: ["{palette} is an incident: {why}.", "{palette} needs an apology: {why}."],
  },
  "comment.fit.high": {
    supportive: [
      "The shape is a real strength: {why}.",
      "You've got the fit just right: {why}.",
      "It all sits beautifully: {why}.",
    ],
    balanced: ["The proportions are strong: {why}.", "The fit is well judged: {why}.", "A clear silhouette: {why}."],
    brutal: [
      "The fit is good, and I resent it: {why}.",
      "No complaints, sadly: {why}.",
      "Someone has met a mirror: {why}.",
    ],
  },
  "comment.fit.sound": {
    supportive: ["The shape is working nicely: {why}.", "It sits well: {why}."],
    balanced: ["The fit is sound: {why}.", "The proportions hold: {why}."],
    brutal: ["The fit is decent, so don't gloat: {why}.", "It passes inspection: {why}."],
  },
  "comment.fit.mixed": {
    supportive: ["The shape is close, but {why}.", "A small change would help here, because {why}."],
    balanced: ["The fit is middling: {why}.", "The proportions are passable, but {why}."],
    brutal: ["The fit is a rough draft: {why}.", "It's on, at least, but {why}."],
  },
  "comment.fit.low": {
    supportive: ["The shape needs the most love here: {why}.", "The fit isn't helping you yet, because {why}."],
    balanced: ["The proportions are off: {why}.", "The fit costs points: {why}."],
    brutal: ["The silhouette has left no forwarding address: {why}.", "The fit has given up: {why}."],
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
    brutal: ["On probation for {event}: {why}.", "A coin toss for {event}: {why}."],
  },
  "comment.occasion.low": {
    supportive: [
      "This one isn't the best match for {event}: {why}.",
      "I'd pick something else for {event}, because {why}.",
    ],
    balanced: ["Wrong for {event}: {why}.", "This misses the brief for {event}: {why}."],
    brutal: ["For {event}? No: {why}.", "Denied for {event}: {why}."],
  },
  "comment.accessories.high": {
    supportive: [
      "Your finishing touches are lovely: {why}.",
      "The details really make it: {why}.",
      "You finished this beautifully: {why}.",
    ],
    balanced: ["Well finished: {why}.", "The details add to the look: {why}.", "The finishing is strong: {why}."],
    brutal: [
      "The details are suspiciously good: {why}.",
      "You finished the job, for once: {why}.",
      "Fine, the extras earn their keep: {why}.",
    ],
  },
  "comment.accessories.sound": {
    supportive: ["The details are doing their bit: {why}.", "It's nicely finished: {why}."],
    balanced: ["The finishing is sound: {why}.", "The details do their job: {why}."],
    brutal: ["The details show up for work: {why}.", "Adequately finished: {why}."],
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
