import type { FindingPhrase } from "../phrase";

export const OCCASION_STRENGTH_PHRASES = {
  "occasion.traditional": {
    gist: "{a} {a:is} complete in {a:its} own right",
    supportive: ["{a} {a:is} a wonderful choice for {event}.", "{a} {a:brings} just the right sense of occasion."],
    balanced: [
      "{a} {a:is} complete dress in {a:its} own right, and {a:suits} {event}.",
      "{a} {a:meets} the level of {event} on {a:its} own terms.",
    ],
    brutal: [
      "{a} for {event}: everyone else should have tried harder.",
      "{a} understood the assignment before it was set.",
    ],
  },
  "occasion.sets.everyday": {
    gist: "{a.short} {a:is} easy to live in",
    supportive: [
      "{a} will take you through the whole day comfortably.",
      "{a} {a:is} just the kind of easy that a normal day calls for.",
      "You can do anything today in {a}.",
    ],
    balanced: [
      "{a} {a:keeps} it practical for a normal day.",
      "{a} {a:sets} an easy daytime level.",
      "{a} can go from errands to coffee with no change.",
    ],
    brutal: [
      "{a} can survive errands, lunch and running into an ex.",
      "{a}: dressed, without making it everyone's problem.",
      "{a} {a:knows} it's a Tuesday and {a:acts} accordingly.",
    ],
  },
  "occasion.sets.date": {
    gist: "{a.short} {a:shows} effort without strain",
    supportive: [
      "{a} {a:says} you were looking forward to this.",
      "{a} {a:feels} special without trying too hard.",
      "{a} {a:strikes} such a nice note for a date.",
    ],
    balanced: [
      "{a} {a:shows} effort without looking formal.",
      "{a} {a:sets} the right level for dinner or drinks.",
      "{a} {a:lifts} this from daywear to a date.",
    ],
    brutal: [
      "{a} {a:says} you tried, without saying for how long.",
      "{a} could get a second date unassisted.",
      "{a} {a:has} charm. The conversation is on you.",
    ],
  },
  "occasion.sets.work": {
    gist: "{a.short} {a:sets} a professional tone",
    supportive: [
      "{a} {a:makes} you look ready for any meeting.",
      "{a} {a:brings} just the right polish for the office.",
      "You'll feel on top of things at work in {a}.",
    ],
    balanced: [
      "{a} {a:sets} a professional tone.",
      "{a} {a:puts} this at business-casual level or better.",
      "{a} would hold up in a client meeting.",
    ],
    brutal: [
      "{a} {a:looks} like {a:it} {a:answers} e-mail on time.",
      "{a} could get promoted without you.",
      "{a} {a:has} clearly read the employee handbook.",
    ],
  },
  "occasion.sets.travel": {
    gist: "{a.short} can take hours in a seat",
    supportive: [
      "{a} will keep you comfortable from door to door.",
      "You'll be glad of {a} three hours into the trip.",
      "{a} {a:is} a kind choice for a long day on the move.",
    ],
    balanced: [
      "{a} can take hours of sitting and still look fine.",
      "{a} {a:is} low-maintenance in transit.",
      "{a} will move with you through a long trip.",
    ],
    brutal: [
      "{a} can survive a middle seat.",
      "{a} {a:is} ready for a four-hour delay, as we all should be.",
      "{a} will come out of economy looking better than your mood.",
    ],
  },
  "occasion.sets.party": {
    gist: "{a.short} {a:has} real party energy",
    supportive: [
      "{a} {a:is} ready for a great night.",
      "{a} {a:brings} exactly the right party spirit.",
      "You'll feel like celebrating in {a}.",
    ],
    balanced: [
      "{a} {a:lifts} this out of the everyday.",
      "{a} {a:has} enough presence for a party.",
      "{a} {a:sets} a festive tone.",
    ],
    brutal: [
      "{a} {a:is} not leaving before midnight.",
      "{a} would get past the door without being on the list.",
      "{a} came to be seen, and will be.",
    ],
  },
  "occasion.sets.formal": {
    gist: "{a.short} {a:meets} the dress code",
    supportive: [
      "{a} {a:rises} to the occasion beautifully.",
      "You'll feel completely at home at a formal event in {a}.",
    ],
    balanced: ["{a} {a:meets} a formal dress code.", "{a} {a:has} the polish that a formal event asks for."],
    brutal: [
      "{a} read the invitation, including the small print.",
      "{a} can stand near a chandelier without apologizing.",
    ],
  },
  "occasion.walkable": {
    gist: "{a.short} {a:is} made for walking",
    supportive: [
      "{a} will be your best friends on the long walk to the gate.",
      "You'll be so glad of {a} by the end of the day.",
    ],
    balanced: ["{a} can handle terminals, stairs and cobblestones.", "{a} are right for a day of walking."],
    brutal: ["{a} can sprint to gate 94. They'll have to.", "{a}: the only part of the trip that won't let you down."],
  },
  "occasion.cabinLayer": {
    gist: "{a.short} can come on and off",
    supportive: [
      "{a} {a:is} perfect for chilly cabins and warm arrivals.",
      "Having {a} to take on and off will keep you comfortable all trip.",
    ],
    balanced: [
      "{a} can come on and off as the temperature changes.",
      "{a} {a:covers} a cold cabin and a warm arrival.",
    ],
    brutal: [
      "{a} {a:is} ready for airplane air conditioning, a known enemy.",
      "{a} {a:doubles} as the blanket the airline won't give you.",
    ],
  },
  "occasion.festive": {
    gist: "{a.short} will stand out in a crowd",
    supportive: ["{a} will light up the room.", "{a} {a:is} such a joyful pick for a party."],
    balanced: ["{a} will stand out under party lighting.", "{a} {a:gives} the look a festive focal point."],
    brutal: ["Your friends can use {a} as a meeting point.", "{a} {a:is} visible from the bar, which is the point."],
  },
  "occasion.eveningDark": {
    gist: "{a} {a:suits} evening light",
    supportive: ["The deep shade of {a} feels just right after dark.", "{a} {a:has} a lovely evening mood."],
    balanced: ["The depth of {a} suits evening light.", "{a} {a:is} dark enough to read as evening."],
    brutal: ["{a} will forgive red wine. Strategic.", "{a} {a:does} {a:its} best work after sunset."],
  },
  "occasion.rightCode": {
    gist: "{a.short} {a:reads} as {code}, the right level",
    supportive: [
      "{a} {a:comes} across as {code}, which is just what {event} wants.",
      "With {a}, the mood is {code}, which is lovely for {event}.",
    ],
    balanced: [
      "{a} {a:reads} as {code}, the right level for {event}.",
      "{a} {a:puts} this at {code}, which suits {event}.",
    ],
    brutal: ["{a} {a:says} {code}, and so does {event}. A rare agreement.", "{a}: {code}, as ordered."],
  },
} satisfies Record<string, FindingPhrase>;
