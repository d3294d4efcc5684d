import { isDark } from "../../colors/harmony";
import { isKind, type Garment } from "../look/garment";
import { LONG_HEMS } from "../look/kinds";
import { extra, shownTop, type Look } from "../look/look";
import { topLength } from "../look/shape";
import { seedOf } from "../words/speaker";
import { rightNow, type Fix } from "./fix";

/** A change that needs no other clothes, or nothing where it does not suit what is worn. */
type Tweak = (look: Look) => Fix | undefined;

const isDressedUp = ({ occasion, level }: Look): boolean => occasion === "formal" || level >= 4.2;

/** Someone in traditional dress or a scarf may be covered on purpose. */
const mayUncover = (look: Look): boolean => !look.traditional && !extra(look, "scarf");

export const tuck: Tweak = (look) => {
  const { bottom, seen, traditional } = look;
  const top = shownTop(look);
  if (!top || !bottom || seen.onePiece || traditional || topLength(look) === "high") return;
  if (isKind(bottom, "leggings", "joggers")) return;
  if (isKind(top, "tee", "shirt", "blouse", "polo", "tank")) return rightNow("now.tuck", { a: top, b: bottom });
  return isKind(top, "sweater") && !isDressedUp(look) ? rightNow("now.frontTuck", { a: top, b: bottom }) : undefined;
};

export const pushSleeves: Tweak = (look) => {
  const layer = look.outer ?? look.top;
  if (isDressedUp(look) || !mayUncover(look)) return;
  if (isKind(layer, "shirt", "denim")) return rightNow("now.rollSleeves", { a: layer });
  const pushable = isKind(layer, "blazer", "jacket", "cardigan", "sweater", "hoodie", "trench");
  return pushable ? rightNow("now.pushSleeves", { a: layer }) : undefined;
};

export const openLayer: Tweak = (look) => {
  const { outer, top } = look;
  const opens = isKind(outer, "coat", "trench", "jacket", "leather", "denim", "cardigan", "puffer");
  // Much of the top in view means that the layer is open already.
  if (!opens || !top || top.share > outer.share * 0.2 || !mayUncover(look)) return;
  return rightNow("now.open", { a: outer, b: top });
};

export const fasten: Tweak = ({ outer }) =>
  isKind(outer, "suit", "blazer", "coat", "trench") ? rightNow("now.fasten", { a: outer }) : undefined;

export const cuff: Tweak = (look) => {
  const { bottom, shoes } = look;
  if (!isKind(bottom, "jeans", "pants") || !shoes || isKind(shoes, "boots", "heels") || isDressedUp(look)) return;
  return mayUncover(look) ? rightNow("now.cuff", { a: bottom, b: shoes }) : undefined;
};

export function takeOff(look: Look, garment: Garment | undefined): Fix | undefined {
  if (isKind(garment, "bag", "backpack", "tie", "sunglasses", "necklace")) {
    return rightNow("now.leave", { a: garment }, [garment]);
  }
  if (!garment || garment !== look.outer || !look.top || isKind(garment, "suit") || !mayUncover(look)) return;
  return rightNow("now.dropLayer", { a: garment, b: look.top }, [garment]);
}

const checkHem: Tweak = ({ clothes, seen }) => {
  const long = clothes.find((garment) => isKind(garment, ...LONG_HEMS));
  return long && seen.framing === "full" ? rightNow("now.hem", { a: long }) : undefined;
};

const straightenTie: Tweak = (look) => {
  const tie = extra(look, "tie");
  return tie && rightNow("now.tie", { a: tie });
};

const cleanShoes: Tweak = ({ shoes }) =>
  shoes && !isKind(shoes, "sandals") ? rightNow("now.cleanShoes", { a: shoes }) : undefined;

const lightenBag: Tweak = (look) => {
  const bag = extra(look, "bag");
  return bag && rightNow(look.occasion === "travel" ? "now.packBag" : "now.lightenBag", { a: bag });
};

const brush: Tweak = ({ clothes }) => {
  const dark = clothes.find(
    (garment) =>
      garment.color &&
      isDark(garment.color) &&
      isKind(garment, "coat", "blazer", "suit", "sweater", "pants", "cardigan", "hoodie"),
  );
  return dark && rightNow("now.lint", { a: dark });
};

export const press: Tweak = ({ clothes, traditional, lead }) => {
  const creases = clothes.find((garment) =>
    isKind(garment, "shirt", "blouse", "dress", "minidress", "mididress", "maxidress", "gown", "jumpsuit", "midiskirt"),
  );
  const a = traditional ? lead : creases;
  return a && rightNow("now.steam", { a });
};

export const settle = ({ lead, traditional }: Look): Fix =>
  rightNow(traditional ? "now.drape" : "now.settle", { a: lead });

/** Every tweak that suits the outfit: those that change its shape, then upkeep. The last two suit any outfit. */
export function tweaksFor(look: Look): Fix[] {
  const varied = (tweaks: Tweak[]): Fix[] =>
    tweaks.flatMap((tweak) => tweak(look) ?? []).sort((a, b) => seedOf(look, a.id) - seedOf(look, b.id));
  return [
    ...varied([tuck, pushSleeves, openLayer, cuff, checkHem, straightenTie]),
    ...varied([fasten, press, brush, cleanShoes, lightenBag]),
    settle(look),
    rightNow("now.moveTest", { a: look.lead }),
  ];
}
