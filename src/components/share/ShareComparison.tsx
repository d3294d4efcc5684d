import type { Comparison } from "@outfit-rating/contract";
import { useState, type ReactNode } from "react";
import { useCardPhoto } from "../../hooks/useCardPhoto";
import { useInviteLink } from "../../hooks/useInviteLink";
import { useShareChoices } from "../../hooks/useShareChoices";
import { captionAsText, choiceCaption } from "../../services/sharing/words";
import { ChoiceChips } from "./ChoiceChips";
import { PairCard } from "./PairCard";
import { ShareFrame } from "./ShareFrame";

type Props = { comparison: Comparison };

const SCORES = { hidden: "Hide the scores", shown: "Show the scores" };

export function ShareComparison({ comparison }: Props): ReactNode {
  const { a, b, occasion, winner } = comparison;
  const [choices, choose] = useShareChoices();
  const [scores, setScores] = useState<keyof typeof SCORES>("hidden");
  const shown = scores === "shown";
  const score = shown ? Math.max(a.totalScore, b.totalScore) : undefined;
  const link = useInviteLink(choices.inviteCode, { score, occasion });
  const photos = { A: useCardPhoto(a, choices.picture), B: useCardPhoto(b, choices.picture) };
  const caption = choiceCaption(comparison, shown);

  const side = (letter: "A" | "B", total: number) => ({
    photo: photos[letter],
    label: shown ? `${letter} · ${total}` : letter,
    leads: shown && winner === letter,
  });
  const card = (
    <PairCard
      {...{ caption, link }}
      format={choices.format}
      between="or"
      sides={[side("A", a.totalScore), side("B", b.totalScore)]}
    />
  );
  return (
    <ShareFrame
      {...{ card, link, photos, choices }}
      text={captionAsText(caption)}
      name="a-or-b"
      onChoose={choose}
      variants={
        <ChoiceChips<keyof typeof SCORES> label="Scores" options={SCORES} value={scores} onChange={setScores} />
      }
    />
  );
}
