import pTimeout from "p-timeout";
import { useEffect, useRef, useState, type RefObject } from "react";
import type { View } from "react-native";
import { useToast } from "../contexts/ToastContext";
import { CARD_PIXELS, type CardFormat } from "../services/sharing/card";
import { cardSender } from "../services/sharing/cardSender";

type SendCard = { cardRef: RefObject<View | null>; send(): Promise<void>; sending: boolean };

const DRAW_LIMIT_MS = 15_000;
/** By now a share sheet covers the button. One that failed to appear never answers, and must not hold it for good. */
const SHEET_OPENS_MS = 2000;

/** Sends the card that `cardRef` is put on, once however often it is asked meanwhile. */
export function useSendCard(name: string, format: CardFormat): SendCard {
  const toast = useToast();
  const cardRef = useRef<View>(null);
  const [sending, setSending] = useState(false);
  // A second tap can land before the state above has disabled the button.
  const locked = useRef(false);

  useEffect(() => cardSender.tidyUp, []);

  function report(error: unknown): void {
    console.warn("The card was not sent", error);
    toast("We couldn't share the card. Try again, or use Copy link.");
  }

  async function drawAndHandOver(card: View): Promise<void> {
    const drawing = cardSender.draw(card, CARD_PIXELS[format], `outfit-${name}-${format}.png`);
    const handOver = await pTimeout(drawing, { milliseconds: DRAW_LIMIT_MS });
    if (!cardRef.current) return cardSender.tidyUp();
    const answer = handOver().then((outcome) => {
      if (outcome === "downloaded") toast("The card is in your downloads.");
    }, report);
    await pTimeout(answer, { milliseconds: SHEET_OPENS_MS, message: false });
  }

  async function send(): Promise<void> {
    if (locked.current || !cardRef.current) return;
    locked.current = true;
    setSending(true);
    await drawAndHandOver(cardRef.current).catch(report);
    locked.current = false;
    setSending(false);
  }

  return { cardRef, send, sending };
}
