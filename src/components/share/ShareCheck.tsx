import { scoreChange, type Check } from "@outfit-rating/contract";
import { useState, type ReactNode } from "react";
import { useCardPhoto } from "../../hooks/useCardPhoto";
import { useInviteLink } from "../../hooks/useInviteLink";
import { useShareChoices } from "../../hooks/useShareChoices";
import type { ShareChoices } from "../../services/sharing/card";
import { captionAsText, gainCaption, resultAsText } from "../../services/sharing/words";
import { signed } from "../../services/wording";
import { ChoiceChips } from "./ChoiceChips";
import { PairCard } from "./PairCard";
import { PhotoCard } from "./PhotoCard";
import { QuotePicker } from "./QuotePicker";
import { ScoresCard } from "./ScoresCard";
import { ShareFrame } from "./ShareFrame";

type Props = { check: Check };
type Design = ShareChoices["design"] | "pair";

const CARDS = { photo: PhotoCard, scores: ScoresCard };
const DESIGNS = { photo: "Cover", scores: "Scores" };

export function ShareCheck({ check }: Props): ReactNode {
  const { before, occasion, totalScore } = check;
  const [choices, choose] = useShareChoices();
  const [wantsPair, setWantsPair] = useState(true);
  const [pickedQuote, setQuote] = useState<string>();
  const link = useInviteLink(choices.inviteCode, { score: totalScore, occasion });
  const photo = useCardPhoto(check, choices.picture);
  const earlierPhoto = useCardPhoto(before ?? check, choices.picture);

  const variants = (
    <ChoiceChips<Design>
      label="Design"
      options={before ? { pair: "Before and after", ...DESIGNS } : DESIGNS}
      value={before && wantsPair ? "pair" : choices.design}
      onChange={(design) => {
        setWantsPair(design === "pair");
        if (design !== "pair") choose({ design });
      }}
    />
  );
  const frame = { link, variants, choices, onChoose: choose, name: `${occasion}-${totalScore}` };

  if (before && wantsPair) {
    const gain = scoreChange(before.totalScore, totalScore);
    const caption = gainCaption(gain, check);
    const card = (
      <PairCard
        {...{ caption, link }}
        format={choices.format}
        between={gain === 0 ? "=" : signed(gain)}
        sides={[
          { photo: earlierPhoto, label: `Before ${before.totalScore}`, leads: gain < 0 },
          { photo, label: `After ${totalScore}`, leads: gain > 0 },
        ]}
      />
    );
    return (
      <ShareFrame
        {...frame}
        card={card}
        text={captionAsText(caption)}
        photos={{ Before: earlierPhoto, After: photo }}
      />
    );
  }

  const Card = CARDS[choices.design];
  const quote = pickedQuote ?? check.verdict;
  const card = <Card {...{ check, photo, quote, link }} format={choices.format} />;
  return (
    <ShareFrame {...frame} card={card} text={resultAsText(check, quote)} photos={{ photo }}>
      <QuotePicker check={check} value={quote} onChange={setQuote} />
    </ShareFrame>
  );
}
