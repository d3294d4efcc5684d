import type { Phrase } from "../phrase";

export const MISMATCH_VERDICT_PHRASES = {
  "verdict.mismatch.date": {
    supportive: [
      "A date calls for a little more than {a}.",
      "Too relaxed for a date, so save {a} for the morning after.",
      "This is more errands than date night, mostly because of {a}.",
      "Not quite date-ready yet, with {a} so laid-back.",
    ],
    balanced: [
      "Too casual for a date, starting with {a}.",
      "Underdressed for a date: {a} {a:reads} as errands.",
      "Not a date look while {a} {a:is} in it.",
      "A date needs more effort than {a} {a:shows}.",
    ],
    brutal: [
      "A date, in {a}? Bring a book.",
      "Not a date outfit: {a} already asked for separate checks.",
      "Wrong for a date, unless {a} {a:is} the exit strategy.",
      "This isn't a date look. {a} {a:is} here to return a ladder.",
    ],
  },
  "verdict.mismatch.work": {
    supportive: [
      "The office calls for a bit more polish than {a}.",
      "Too relaxed for work, so save {a} for the weekend.",
      "This is more day off than workday, mostly because of {a}.",
      "Not quite office-ready yet, with {a} so laid-back.",
    ],
    balanced: [
      "Too casual for the office, starting with {a}.",
      "Underdressed for work: {a} {a:reads} as weekend.",
      "Not an office look while {a} {a:is} in it.",
      "Work needs more polish than {a} {a:offers}.",
    ],
    brutal: [
      "The office, in {a}? Bold way to resign.",
      "Not for work: {a} {a:is} on vacation and not checking messages.",
      "Wrong for the office. HR would like a word about {a}.",
      "This is not workwear. {a} called in sick.",
    ],
  },
  "verdict.mismatch.party": {
    supportive: [
      "A party calls for a little more sparkle than {a}.",
      "Too low-key for a party, so save {a} for daytime.",
      "This is more afternoon than party, mostly because of {a}.",
      "Not quite party-ready yet, with {a} so laid-back.",
    ],
    balanced: [
      "Too everyday for a party, starting with {a}.",
      "Underdressed for a party: {a} {a:reads} as daytime.",
      "Not a party look while {a} {a:is} in it.",
      "A party needs more presence than {a} {a:has}.",
    ],
    brutal: [
      "A party, in {a}? They'll think you came about the noise.",
      "Not a party outfit: {a} {a:is} here to read the meter.",
      "Wrong for a party. {a} already called a cab home.",
      "This is no party look. {a} {a:wants} a quiet night in.",
    ],
  },
  "verdict.mismatch.formal": {
    supportive: [
      "A formal event calls for something dressier than {a}.",
      "Too relaxed for a formal event, so save {a} for another day.",
      "This isn't formal enough yet, mostly because of {a}.",
      "For a formal event, you'll want to change out of {a}.",
      "Not quite formal, though {a} will have other days.",
      "The dress code here is a few steps above {a}.",
    ],
    balanced: [
      "Too casual for a formal event, starting with {a}.",
      "Underdressed for a formal event: {a} {a:is} daywear.",
      "Not formal while {a} {a:is} in it.",
      "A formal dress code rules out {a}.",
      "Well short of formal, with {a} the main reason.",
      "Formal asks for more than {a} can give.",
    ],
    brutal: [
      "A formal event, in {a}? Enjoy the parking lot.",
      "Not formal. In {a}, you'll be mistaken for a lost tourist.",
      "Wrong event: {a} {a:is} here to deliver the flowers.",
      "Formal, they said. {a}, you replied.",
      "This is not formal, and {a} {a:isn't} even pretending.",
      "The invitation said formal. {a} can't read.",
    ],
  },
  "verdict.mismatch.travel": {
    supportive: [
      "A travel day will be hard going in {a}.",
      "Not the easiest for traveling, so pack {a} for when you arrive.",
      "This is more arrival than journey, mostly because of {a}.",
      "A long trip calls for something easier than {a}.",
      "Too much work for a travel day, with {a} to look after.",
      "Save {a} for the destination, and travel in something easier.",
      "You'd enjoy the journey more without {a}.",
    ],
    balanced: [
      "Impractical for travel, starting with {a}.",
      "Wrong for a travel day: {a} won't go the distance.",
      "Not a travel look while {a} {a:is} in it.",
      "A day in transit needs something easier than {a}.",
      "Built for arriving, not traveling: {a} {a:is} the issue.",
      "Unsuited to travel: pack {a} instead.",
      "Hours in transit rule out {a}.",
    ],
    brutal: [
      "A travel day, in {a}? I hope the jet is private.",
      "Not for travel: {a} won't make it past security.",
      "Wrong for a trip. {a} {a:has} never flown economy.",
      "This is no travel outfit. {a} will miss the connection.",
      "Travel will be a hostage situation with {a}.",
      "You will be apologizing for {a} by the second gate.",
      "Wrong for travel. {a} {a:belongs} in the suitcase.",
    ],
  },
  "verdict.mismatch.over": {
    supportive: [
      "This is grander than {event} needs, so save {a} for a big night.",
      "Too special for {event}: {a} {a:deserves} a real occasion.",
      "A bit much for {event}, lovely as {a} {a:is}.",
    ],
    balanced: [
      "Overdressed for {event}, starting with {a}.",
      "Too dressy for {event}: {a} {a:belongs} at an evening event.",
      "{event} needs far less than {a}.",
    ],
    brutal: [
      "{event}, in {a}? Who died and left you a castle?",
      "Far too much for {event}. {a} {a:is} looking for the red carpet.",
      "Wrong event: {a} {a:expects} a string quartet.",
    ],
  },
  "verdict.mismatch.traditional": {
    supportive: [
      "This isn't the easiest match for {event}, lovely as {a} {a:is}.",
      "{event} isn't the best stage for {a}.",
      "For {event}, another version of {a} would serve you better.",
    ],
    balanced: [
      "Not pitched for {event}: {a} {a:is} made for a different day.",
      "{event} calls for a different version of {a}.",
      "A mismatch for {event}, through no fault of {a}.",
    ],
    brutal: [
      "Wrong day: {event} has done nothing to deserve {a}.",
      "{event} is the wrong stage for {a}.",
      "Not for {event}. {a} {a:has} a better invitation somewhere.",
    ],
  },
  "verdict.mismatch.other": {
    supportive: [
      "This isn't quite right for {event}, mostly because of {a}.",
      "{event} calls for something different from {a}.",
      "Not the best match for {event}, so save {a} for another day.",
      "For {event}, you'll want to rethink {a}.",
    ],
    balanced: [
      "Wrong for {event}, starting with {a}.",
      "Not a look for {event}: {a} {a:sets} another tone.",
      "{event} calls for something other than {a}.",
      "Off the brief for {event}, mainly through {a}.",
    ],
    brutal: [
      "{event}, in {a}? Check the calendar again.",
      "Not for {event}. {a} got on the wrong bus.",
      "Wrong event: {a} {a:is} expected somewhere else.",
      "This is not for {event}, and {a} {a:knows} it.",
    ],
  },
} satisfies Record<string, Phrase>;
