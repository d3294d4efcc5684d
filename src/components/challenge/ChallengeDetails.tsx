import { CHALLENGE_PASS_SCORE, OCCASION_LABELS, type Challenge } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { formatMoment } from "../../services/dates";
import { color } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { InfoRow } from "../common/InfoRow";
import { OCCASION_ICONS } from "../common/OccasionPicker";

type Props = { challenge: Challenge };

export function ChallengeDetails({ challenge: { theme, description, occasion, endsAt, completed } }: Props): ReactNode {
  return (
    <>
      <Card style={{ backgroundColor: color.accentTint }}>
        <AppText variant="title">{theme}</AppText>
        <AppText>{description}</AppText>
      </Card>
      <Card>
        {completed ? (
          <InfoRow icon="check" iconFill={color.accent} title="Completed" detail="A new theme arrives tomorrow." />
        ) : (
          <InfoRow icon="flag" title="Goal" detail={`Score ${CHALLENGE_PASS_SCORE} or more in a check started here.`} />
        )}
        {occasion && <InfoRow icon={OCCASION_ICONS[occasion]} title="Occasion" detail={OCCASION_LABELS[occasion]} />}
        <InfoRow icon="schedule" title="Ends at midnight" detail={formatMoment(endsAt)} />
      </Card>
    </>
  );
}
