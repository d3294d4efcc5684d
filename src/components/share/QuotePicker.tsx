import type { Check } from "@outfit-rating/contract";
import { useState, type ReactNode } from "react";
import { BottomSheet } from "../common/BottomSheet";
import { OptionRow } from "../common/OptionRow";
import { VoicePicker } from "../common/VoicePicker";
import { QuoteList } from "./QuoteList";

type Props = { check: Check; value: string; onChange(quote: string): void };

export function QuotePicker({ check, value, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const [voice, setVoice] = useState(check.voice);

  function choose(quote: string): void {
    setOpen(false);
    onChange(quote);
  }

  return (
    <>
      <OptionRow
        chevron
        icon="format-quote"
        title="Pick the quote"
        subtitle="Any line, in any voice"
        onPress={() => setOpen(true)}
      />
      <BottomSheet title="Pick the quote" visible={open} onClose={() => setOpen(false)}>
        <VoicePicker value={voice} onChange={setVoice} />
        <QuoteList check={check} voice={voice} value={value} onChange={choose} />
      </BottomSheet>
    </>
  );
}
