import type { FindingPhrase } from "../phrase";

export const OCCASION_WEAKNESS_PHRASES = {
  "occasion.casual.date": {
    gist: "{a.short} {a:reads} as errands, not plans",
    supportive: [
      "{a} {a:feels} more like a lazy Sunday than a date.",
      "{a} {a:is} comfy, but {a:doesn't} show how much you're looking forward to this.",
      "{a} {a:keeps} things a little too everyday for a date.",
    ],
    balanced: [
      "{a} {a:reads} as errands, not as a date.",
      "{a} {a:pulls} the effort level below a dinner out.",
      "{a} {a:is} too off-duty for a date.",
    ],
    brutal: [
      "{a} {a:says} you forgot this was today.",
      "{a} {a:has} already decided to just be friends.",
      "{a} {a:brings} all the romance of a trip to the hardware store.",
    ],
  },
  "occasion.casual.work": {
    gist: "{a.short} {a:reads} as weekend wear",
    supportive: [
      "{a} {a:leans} a bit too weekend for most offices.",
      "{a} {a:is} a little more relaxed than the workday asks for.",
      "{a} would be happier on your day off.",
    ],
    balanced: [
      "{a} {a:falls} below business casual.",
      "{a} {a:pulls} the outfit toward the weekend.",
      "{a} {a:is} too casual for most offices.",
    ],
    brutal: [
      "{a} {a:has} already handed in {a:its} notice.",
      "{a} {a:thinks} it's Saturday. It is not.",
      "{a} {a:is} an out-of-office reply you can wear.",
    ],
  },
  "occasion.casual.party": {
    gist: "{a.short} {a:keeps} it in daytime",
    supportive: [
      "{a} {a:is} still in daytime mode.",
      "{a} {a:feels} a little low-key for a celebration.",
      "{a} {a:isn't} quite in the party mood yet.",
    ],
    balanced: [
      "{a} {a:keeps} the outfit in daytime.",
      "{a} {a:is} too everyday for a party.",
      "{a} {a:takes} the evening out of the look.",
    ],
    brutal: [
      "{a} came to help the host move furniture.",
      "{a} {a:wants} to leave by nine.",
      "{a} {a:is} here to pick someone up, not to attend.",
    ],
  },
  "occasion.casual.formal": {
    gist: "{a.short} {a:is} daywear",
    supportive: [
      "{a} {a:is} lovely for another day, but too relaxed for a formal event.",
      "A formal event asks for more than {a} can give.",
      "{a} would feel out of place among suits and evening wear.",
    ],
    balanced: [
      "{a} {a:is} outside any formal dress code.",
      "{a} {a:is} daywear, and a formal event rules that out.",
      "{a} can't be dressed up far enough for a formal event.",
    ],
    brutal: [
      "{a} would be stopped at the door, politely, by two people.",
      '{a} read "formal" as a light suggestion.',
      "{a} will be cropped out of the official photos.",
    ],
  },
  "occasion.dressy": {
    gist: "{a.short} {a:is} dressier than the day needs",
    supportive: ["{a} {a:is} a bit grander than {event} calls for.", "{a} {a:deserves} a bigger moment than {event}."],
    balanced: ["{a} {a:is} dressier than {event} needs.", "{a} {a:pushes} the outfit above the level of {event}."],
    brutal: [
      "{a} {a:is} expecting a photographer. It's just {event}.",
      "{a} {a:thinks} there's a gala. There is no gala.",
    ],
  },
  "occasion.office": {
    gist: "{a.short} {a:brings} the office along",
    supportive: ["{a} {a:makes} it feel a little like a meeting.", "{a} {a:is} a touch businesslike for a date."],
    balanced: ["{a} {a:reads} as work, not as a date.", "{a} {a:keeps} the look in office hours."],
    brutal: ["{a} {a:is} about to ask where they see themselves in five years.", "{a} brought an agenda to a date."],
  },
  "occasion.short": {
    gist: "the hem of {a.short} is short for the setting",
    supportive: [
      "The hem of {a} is a little short for {event}.",
      "{a} {a:is} fun, though {event} usually calls for a longer hem.",
    ],
    balanced: [
      "The hem of {a} is shorter than {event} usually calls for.",
      "The short length of {a} reads as too informal for {event}.",
    ],
    brutal: ["{a} ended well before the dress code did.", "The dress code asked for more hem than {a} brought."],
  },
  "occasion.nightOut": {
    gist: "{a.short} {a:reads} as after hours",
    supportive: [
      "{a} {a:feels} more after-hours than nine-to-five.",
      "{a} {a:has} a bit more attitude than most offices expect.",
    ],
    balanced: ["{a} {a:reads} as nightlife in an office.", "{a} {a:is} more evening than business."],
    brutal: ["{a} came straight from last night.", "{a} {a:has} never opened a spreadsheet and {a:doesn't} plan to."],
  },
  "occasion.footwear": {
    gist: "{a.short} aren't made for long walks",
    supportive: [
      "{a} may not love a long day of walking.",
      "{a} could make the walk to the gate feel very long.",
      "{a} are a lot to ask on a day of stairs and lines.",
    ],
    balanced: [
      "{a} aren't built for terminals and stairs.",
      "{a} will slow you down on a day of walking.",
      "{a} trade comfort for polish, the wrong trade in transit.",
    ],
    brutal: [
      "{a} have never seen how far away gate 94 is.",
      "{a} versus a tight connection: bet on the connection.",
      "{a} will file a complaint before you clear security.",
    ],
  },
  "occasion.trailing": {
    gist: "the long hem of {a.short} will get in the way",
    supportive: [
      "The long hem of {a} could catch on stairs and suitcases.",
      "{a} {a:is} a lot of fabric to look after on the move.",
    ],
    balanced: [
      "The hem of {a} will catch on escalators and luggage.",
      "{a} {a:is} too long to manage easily in transit.",
    ],
    brutal: [
      "{a} {a:is} about to mop an entire airport.",
      "{a} and the escalator are going to meet, and only one will walk away.",
    ],
  },
  "occasion.shortInTransit": {
    gist: "the short hem of {a.short} is awkward for hours in a seat",
    supportive: [
      "{a} might get chilly and fiddly over hours in a seat.",
      "{a} {a:isn't} the easiest thing for a long, cold cabin.",
    ],
    balanced: [
      "{a} {a:is} impractical for hours of sitting in a cold cabin.",
      "The short hem of {a} will need managing all trip.",
    ],
    brutal: [
      "{a} {a:has} not been told about airplane air conditioning.",
      "{a} versus six hours of cabin air. Good luck.",
    ],
  },
  "occasion.fussy": {
    gist: "{a.short} won't take well to hours in a seat",
    supportive: [
      "{a} may need more looking after than a travel day allows.",
      "{a} won't enjoy being squashed into a seat.",
    ],
    balanced: ["{a} won't hold up well to hours in a seat.", "{a} {a:is} high-maintenance for a day in transit."],
    brutal: ["{a} booked first class. Did you?", "{a} will come out of that seat looking like a used napkin."],
  },
  "occasion.loud": {
    gist: "{a.short} {a:is} loud for the setting",
    supportive: ["{a} {a:is} a bit more playful than {event} expects.", "{a} may speak a little loudly for {event}."],
    balanced: ["{a} {a:is} too loud for {event}.", "{a} {a:draws} more attention than {event} allows."],
    brutal: ["{a} {a:has} no indoor voice.", "{a} {a:is} the reply-all of clothing."],
  },
  "occasion.noLayer": {
    gist: "there is no layer over {a.short} for a cold cabin",
    supportive: [
      "With just {a}, you might get cold on the way.",
      "{a} could use some company when the cabin turns chilly.",
    ],
    balanced: ["{a} alone won't cover a cold cabin.", "There's no layer over {a} for changes of temperature."],
    brutal: [
      "{a}, no layer. The air conditioning thanks you for your sacrifice.",
      "{a} {a:is} your entire plan for a freezing cabin. Bold.",
    ],
  },
  "occasion.subdued": {
    gist: "{a} {a:is} too quiet for a celebration",
    supportive: ["{a} {a:is} a little quiet for a celebration.", "{a} could use a spark to feel like a party."],
    balanced: ["{a} {a:has} no color or shine to signal a party.", "{a} {a:is} too subdued for a night out."],
    brutal: ["{a} {a:plans} to stand by the wall and match it.", '{a} heard "party" and prepared for a quiet audit.'],
  },
  "occasion.underdressed": {
    gist: "{a.short} {a:reads} as {code}, which is too relaxed",
    supportive: [
      "{a} {a:feels} a little too relaxed for {event}.",
      "{event} asks for a bit more polish than {a} {a:brings}.",
    ],
    balanced: ["{a} {a:sits} below the level of {event}.", "{a} {a:reads} as {code}, and {event} asks for more."],
    brutal: [
      "{a} got the invitation to {event} and skimmed it.",
      "{a} {a:is} giving {event} about half the effort it asked for.",
    ],
  },
  "occasion.overdressed": {
    gist: "{a.short} {a:reads} as {code}, dressier than the day needs",
    supportive: ["{a} {a:is} more dressed up than {event} needs.", "{a} might feel like a lot for {event}."],
    balanced: ["{a} {a:sits} above the level of {event}.", "{a} {a:is} too dressed up to be easy on {event}."],
    brutal: ["{a} {a:is} wildly overqualified for {event}.", "{a} {a:has} much bigger plans than {event}."],
  },
  "occasion.otherPlans": {
    gist: "{a.short} {a:is} better suited to {other}",
    supportive: ["{a} {a:feels} more like {other} than {event}.", "{a} would be a happier choice for {other}."],
    balanced: ["{a} {a:reads} as dressed for {other}, not {event}.", "{a} {a:suits} {other} better than {event}."],
    brutal: [
      "{a} {a:is} dressed for {other}. Someone should tell {a:them}.",
      "{a} got ready for {other} and ended up here.",
    ],
  },
  "occasion.offKey": {
    gist: "it calls for {wanted} than {a.short}",
    supportive: [
      "For {event}, you'd feel more at home in {wanted} than {a}.",
      "{event} usually suits {wanted} than {a}.",
    ],
    balanced: ["{event} calls for {wanted} than {a}.", "Most people would expect {wanted} than {a} for {event}."],
    brutal: ["{event} ordered {wanted} than {a}. Check the ticket.", "The brief for {event} was {wanted} than {a}."],
  },
  "occasion.mostCasual": {
    gist: "{a.short} {a:is} on the casual side",
    supportive: [
      "{a} {a:is} the most relaxed part, so that's where you could step it up.",
      "{a} {a:keeps} this just a touch casual for {event}.",
    ],
    balanced: [
      "{a} {a:is} the most casual piece for {event}.",
      "{a} {a:holds} the look at the casual end for {event}.",
    ],
    brutal: [
      "{a} {a:is} getting into {event} as somebody's plus-one.",
      "{a} {a:is} coasting while the rest does the work.",
    ],
  },
  "occasion.couldCommit": {
    gist: "it could take {wanted} than {a.short}",
    supportive: ["For {event}, {wanted} than {a} would take this even further."],
    balanced: ["{a} {a:is} acceptable for {event}, but {wanted} would suit it better."],
    brutal: ["{a} RSVP'd to {event} with a maybe. A yes would be {wanted}."],
  },
} satisfies Record<string, FindingPhrase>;
