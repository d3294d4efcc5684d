import type { Phrase } from "../phrase";

export const VERDICT_PHRASES = {
  "verdict.excellent": {
    supportive: [
      "{a} {a:is} a knockout for {event}.",
      "Walk out the door: {a} {a:is} just right.",
      "This is a keeper, and {a} {a:makes} it.",
      "You've nailed it with {a}.",
    ],
    balanced: [
      "{a}: precise, and exactly right for {event}.",
      "A complete look, led by {a}.",
      "{a} {a:gets} nearly everything right.",
      "Little to change: {a} {a:delivers}.",
    ],
    brutal: [
      "I came to criticize {a} and I'm leaving with nothing.",
      "{a}. Fine. It's excellent. Go away.",
      "{a} {a:has} put me out of a job.",
      "I looked for a problem with {a}. Twice.",
    ],
  },
  "verdict.sound": {
    supportive: [
      "{a} {a:gives} you a really solid look for {event}.",
      "You're in good shape for {event} with {a}.",
      "{a} {a:works}, and one small touch would lift it.",
      "A nice, easy win with {a}.",
    ],
    balanced: [
      "{a}: sound for {event}, with room to sharpen.",
      "A solid look, built on {a}.",
      "{a} {a:does} the job for {event}.",
      "{a} {a:suits} {event}, with a little more to gain.",
    ],
    brutal: [
      "{a}: perfectly fine, and fine is a choice.",
      "{a} {a:gets} a nod. Not a big one.",
      "{a} {a:passes}. No parade, though.",
      "{a}: a solid B, see me after class.",
    ],
  },
  "verdict.good.everyday": {
    supportive: [
      "{a} {a:makes} an ordinary day look really good.",
      "Easy and put together: {a} {a:is} a joy.",
      "{a} will make today feel effortless.",
      "You'll be glad you reached for {a} today.",
    ],
    balanced: [
      "{a} {a:makes} a strong everyday look.",
      "Easy but considered, thanks to {a}.",
      "{a}: everyday dressing done properly.",
      "A reliable day look, built on {a}.",
    ],
    brutal: [
      "{a}, just to run errands? Show-off.",
      "The grocery store doesn't deserve {a}.",
      "{a}: suspiciously competent for a regular day.",
      "{a} {a:makes} it look like you have your life together.",
    ],
  },
  "verdict.good.date": {
    supportive: [
      "{a} will make a lovely first impression.",
      "Go and enjoy it: {a} {a:is} perfect date material.",
      "{a} {a:has} just the right spark for a date.",
      "Your date is going to love {a}.",
    ],
    balanced: [
      "{a} {a:hits} the right note for a date.",
      "Date-ready, with {a} setting the tone.",
      "{a}: enough effort for a date, and no more.",
      "A confident date look, led by {a}.",
    ],
    brutal: [
      "If this date goes badly, don't blame {a}.",
      "{a} did {a:its} part. Now don't talk about your ex.",
      "{a} {a:is} a catch. Try to keep up.",
      "{a} will get you to dessert.",
    ],
  },
  "verdict.good.work": {
    supportive: [
      "{a} {a:has} you ready for anything at work.",
      "You'll walk into work feeling great in {a}.",
      "Polished and capable: {a} {a:gets} it right.",
      "{a} {a:makes} the workday look easy.",
    ],
    balanced: [
      "{a} {a:makes} a credible office look.",
      "Office-ready, with {a} setting the tone.",
      "{a}: professional without being stiff.",
      "A sharp work look, built on {a}.",
    ],
    brutal: [
      "{a} {a:is} more qualified than half your meetings.",
      "Ask for the raise while you're wearing {a}.",
      "{a} {a:exceeds} expectations. See you next quarter.",
      "In {a}, nobody will suspect you haven't read the deck.",
    ],
  },
  "verdict.good.travel": {
    supportive: [
      "{a} will get you there comfortable and looking great.",
      "Have a wonderful trip: {a} {a:is} made for it.",
      "Comfy and stylish, {a} {a:is} ready to go.",
      "You'll arrive feeling like yourself in {a}.",
    ],
    balanced: [
      "{a} will travel well.",
      "Practical and presentable, thanks to {a}.",
      "{a}: comfort without looking careless.",
      "A sound travel look, built on {a}.",
    ],
    brutal: [
      "{a} will arrive in better shape than your luggage.",
      "{a} {a:deserves} an upgrade. You won't get one.",
      "{a}: proof that airports don't require pajamas.",
      "Only {a} will be running on time today.",
    ],
  },
  "verdict.good.party": {
    supportive: [
      "{a} {a:is} ready for a wonderful night.",
      "Go have fun: {a} {a:is} made for a party.",
      "{a} will get compliments all night.",
      "You're bringing the celebration with {a}.",
    ],
    balanced: [
      "{a} {a:has} the presence for a party.",
      "Party-ready, led by {a}.",
      "{a} will hold {a:its} own in a crowded room.",
      "A strong party look, built on {a}.",
    ],
    brutal: [
      "{a} may be more fun than the party.",
      "Apologize to the host in advance for {a}.",
      "{a} will be in everyone's photos, invited or not.",
      "Arrive late. {a} can afford it.",
    ],
  },
  "verdict.good.formal": {
    supportive: [
      "{a} {a:is} beautifully right for a big occasion.",
      "You'll feel wonderful walking in wearing {a}.",
      "Elegant and assured: {a} {a:rises} to it.",
      "{a} {a:does} the occasion proud.",
    ],
    balanced: [
      "{a} {a:meets} a formal dress code with ease.",
      "Properly formal, led by {a}.",
      "{a} {a:has} the polish the event asks for.",
      "A composed formal look, built on {a}.",
    ],
    brutal: [
      "{a} may be seated near the important people.",
      "{a} {a:looks} like {a:it} {a:knows} which fork to use.",
      "{a} will outclass the speeches.",
      "Try not to get soup on {a}. It's going well.",
    ],
  },
  "verdict.split": {
    supportive: [
      "{a} {a:gets} you close to {event}; just rethink {b}.",
      "{a} {a:is} spot on, and a swap for {b} would seal it.",
      "So close: {a} {a:works}, and {b} could follow.",
    ],
    balanced: [
      "{a} {a:suits} {event}; {b} {b:doesn't}.",
      "{a} {a:sets} the right tone, and {b} {b:breaks} it.",
      "Half right for {event}: keep {a}, change {b}.",
    ],
    brutal: [
      "{a} read the invitation. {b} did not.",
      "{a} {a:is} ready for {event}. {b} {b:has} other plans.",
      "{a} {a:is} carrying this, and {b} {b:is} the luggage.",
    ],
  },
  "verdict.but.occasion": {
    supportive: [
      "It's a good look, though {a} {a:isn't} quite right for {event}.",
      "Nearly there for {event}, once you rethink {a}.",
      "Find a stand-in for {a}, and you're ready for {event}.",
      "You're close for {event}; just take another look at {a}.",
    ],
    balanced: [
      "A fair outfit, but {a} {a:is} off for {event}.",
      "For {event}, {a} {a:is} the weak point.",
      "Close for {event}, apart from {a}.",
      "Wearable for {event}, though {a} {a:works} against it.",
    ],
    brutal: [
      "Nice try. {a} just {a:hasn't} heard about {event}.",
      "{a} for {event}: legal, but people will talk.",
      "{a} for {event} is a stretch, and everyone will see you stretching.",
      "{a} {a:is} only loosely following the plan for {event}.",
    ],
  },
  "verdict.but.color": {
    supportive: [
      "{a} {a:is} a good start, and the colors just need tying together.",
      "A little color editing around {a}, and you're there.",
      "Settle the colors around {a}, and this really works.",
    ],
    balanced: [
      "{a} could work, but the colors hold it back.",
      "The idea of {a} is sound; the palette isn't.",
      "{a} {a:needs} a clearer color story.",
    ],
    brutal: [
      "{a} {a:has} potential. The colors have other ideas.",
      "{a} would like a word with whoever picked the colors.",
      "{a}: decent plot, terrible color grading.",
    ],
  },
  "verdict.but.fit": {
    supportive: [
      "{a} just {a:needs} a little more shape.",
      "A small fit tweak, and {a} will really work.",
      "You're one adjustment from loving {a}.",
    ],
    balanced: [
      "{a} could work, but the proportions hold it back.",
      "The idea of {a} is sound; the shape is unresolved.",
      "{a} {a:needs} a clearer silhouette.",
    ],
    brutal: [
      "{a}: right clothes, shape sold separately.",
      "{a} {a:is} one tailor away from a compliment.",
      "{a} showed up. The silhouette is running late.",
    ],
  },
  "verdict.but.accessories": {
    supportive: [
      "{a} {a:is} lovely, and just {a:needs} a finishing touch.",
      "One good detail, and {a} will feel complete.",
      "You've done the hard part with {a}; now for the details.",
    ],
    balanced: [
      "{a} {a:works}, but the finishing lags.",
      "A sound base in {a}, let down by the details.",
      "{a} {a:is} one detail short.",
    ],
    brutal: [
      "{a} did the work. The details took the credit and left.",
      "{a}: ninety percent of an outfit.",
      "{a} {a:is} fine. Were you interrupted before the details?",
    ],
  },
  "verdict.poor.occasion": {
    supportive: [
      "{a} {a:isn't} there yet for {event}, but a few changes will help.",
      "Let's rework {a} a little for {event}.",
    ],
    balanced: [
      "{a} {a:falls} short for {event}, and the rest doesn't make up for it.",
      "{a} {a:needs} rework before {event}.",
    ],
    brutal: [
      "{a} for {event}? There's still time to change.",
      "{a} {a:is} not ready for {event}, or possibly for outside.",
    ],
  },
  "verdict.poor.color": {
    supportive: [
      "{a} {a:needs} calmer colors around {a:them}, and that's very fixable.",
      "Let's start with the colors, and give {a} a chance.",
    ],
    balanced: ["The colors around {a} pull the whole look down.", "{a} {a:is} lost in a palette that doesn't work."],
    brutal: ["{a} got caught in a color pileup.", "The colors around {a} should be reported to someone."],
  },
  "verdict.poor.fit": {
    supportive: [
      "{a} {a:needs} a clearer shape, and that's very fixable.",
      "Let's start with the fit, and give {a} a chance.",
    ],
    balanced: ["The proportions of {a} pull the whole look down.", "{a} {a:has} no clear shape, and the look suffers."],
    brutal: ["{a} {a:looks} less styled than delivered.", "{a} happened to you, and it shows."],
  },
  "verdict.poor.accessories": {
    supportive: [
      "{a} {a:needs} some finishing, and that's very fixable.",
      "Let's start with the details, and give {a} a chance.",
    ],
    balanced: ["{a} {a:looks} unfinished, and it costs the whole look.", "Weak finishing leaves {a} with no support."],
    brutal: ["{a}, abandoned halfway through getting dressed.", "{a} {a:is} a rough draft that got published."],
  },
} satisfies Record<string, Phrase>;
