import type { Check } from "@outfit-rating/contract";
import { useEffect, useRef, useState, type RefObject } from "react";
import type { View } from "react-native";
import { useToast } from "../contexts/ToastContext";
import { CARD_PIXELS, type CardFormat } from "../services/sharing/card";
import { cardSender } from "../services/sharing/cardSender";

type SendCard = { cardRef: RefObject<View | null>; send(): Promise<void>; sending: boolean };

/** Sends the card that `cardRef` is put on, once however often it is asked meanwhile. */
export function useSendCard({ occasion, totalScore }: Check, format: CardFormat): SendCard {
  const toast = useToast();
  const cardRef = useRef<View>(null);
  const [sending, setSending] = useState(false);
  // A second tap can land before the state above has disabled the button.
  const locked = useRef(false);

  useEffect(() => cardSender.tidyUp, []);

  async function send(): Promise<void> {
    if (locked.current || !cardRef.current) return;
    locked.current = true;
    setSending(true);
    try {
      await cardSender.send(cardRef.current, CARD_PIXELS[format], `outfit-${occasion}-${totalScore}-${format}.png`);
      if (cardSender.downloads) toast("The card is in your downloads.");
    } catch (error) {
      console.warn("The card was not sent", error);
      toast("We couldn't share the card. Try again, or use Copy as text.");
    } finally {
      locked.current = false;
      setSending(false);
    }
  }

  return { cardRef, send, sending };
}
