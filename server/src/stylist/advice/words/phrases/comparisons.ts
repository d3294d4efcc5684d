import type { Phrase } from "../phrase";

export const COMPARISON_PHRASES = {
  "compare.win": {
    supportive: ["{x} is your stronger look for {event}.", "I'd go with {x} for {event}."],
    balanced: ["{x} is the better choice for {event}.", "{x} wins for {event}."],
    brutal: [
      "{x} wins for {event}. {y} can wait in the car.",
      "For {event}, wear {x}. Don't make eye contact with {y}.",
    ],
  },
  "compare.tie": {
    supportive: [
      "They're dead even for {event}, so wear the one you love.",
      "It's a tie for {event}, so go with how you feel.",
    ],
    balanced: ["It's a tie for {event}.", "The two are level for {event}."],
    brutal: ["It's a tie for {event}. All that changing for nothing.", "Dead heat for {event}. Flip a coin."],
  },
  "compare.level": {
    supportive: ["{x}'s {a.name} and {y}'s {b.name} come out about even in every part."],
    balanced: ["{x}'s {a.name} and {y}'s {b.name} score about the same in all four parts."],
    brutal: ["{x}'s {a.name}, {y}'s {b.name}: different clothes, same report card."],
  },
  "compare.same": {
    supportive: ["It's a tie: both show {a}, and they score just the same."],
    balanced: ["It's a tie: both show {a}, with the same scores throughout."],
    brutal: ["It's a tie. That's {a} twice, and I noticed."],
  },
  "compare.edge.color": {
    supportive: ["The colors around {x}'s {a.name} come together more easily than those around {y}'s {b.name}."],
    balanced: ["The palette of {x}'s {a.name} holds together better than that of {y}'s {b.name}."],
    brutal: ["On color, {x}'s {a.name} {a:makes} {y}'s {b.name} look like a guess."],
  },
  "compare.edge.fit": {
    supportive: ["{x}'s {a.name} {a:makes} a clearer shape than {y}'s {b.name}."],
    balanced: ["{x}'s {a.name} {a:has} better proportions than {y}'s {b.name}."],
    brutal: ["On fit, {x}'s {a.name} could give lessons to {y}'s {b.name}."],
  },
  "compare.edge.occasion": {
    supportive: ["{x}'s {a.name} {a:feels} more at home there than {y}'s {b.name}."],
    balanced: ["{x}'s {a.name} {a:suits} the occasion better than {y}'s {b.name}."],
    brutal: ["{x}'s {a.name} read more of the invitation than {y}'s {b.name} did."],
  },
  "compare.edge.accessories": {
    supportive: ["{x} feels more finished with the {a.name} than {y} does with the {b.name}."],
    balanced: ["{x}, with the {a.name}, is better finished than {y} with the {b.name}."],
    brutal: ["On details, {x}'s {a.name} {a:outranks} {y}'s {b.name}."],
  },
  "compare.reply": {
    supportive: ["{y} does have the edge on {part}.", "{y} is still ahead on {part}."],
    balanced: ["{y} is ahead on {part}.", "{y} is stronger on {part}."],
    brutal: ["{y} leads on {part}, for what that's worth.", "{y} gets a ribbon for {part}."],
  },
  "compare.neither": {
    supportive: ["Neither is quite made for {event}, though, so a third option may be worth a try."],
    balanced: ["Neither is right for {event}, though."],
    brutal: ["Mind you, neither is dressed for {event}."],
  },
} satisfies Record<string, Phrase>;
