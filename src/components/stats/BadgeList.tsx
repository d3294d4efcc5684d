import { BADGES, type BadgeCode, type Stats } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { formatDay } from "../../services/dates";
import { color } from "../../styles/tokens";
import { Card } from "../common/Card";
import type { IconName } from "../common/Icon";
import { InfoRow } from "../common/InfoRow";

type Props = { badges: Stats["badges"] };

const ICONS: Record<BadgeCode, IconName> = {
  "first-check": "checkroom",
  "streak-7": "local-fire-department",
  "score-90": "star",
  "checks-10": "photo-library",
  "compare-pro": "compare",
  "occasion-explorer": "explore",
};

export function BadgeList({ badges }: Props): ReactNode {
  return (
    <Card>
      {badges.map(({ code, earnedAt }) => {
        const { label, description } = BADGES[code];
        return earnedAt ? (
          <InfoRow
            key={code}
            icon={ICONS[code]}
            iconFill={color.accent}
            title={label}
            detail={`Earned ${formatDay(earnedAt)}`}
          />
        ) : (
          <InfoRow key={code} icon="lock-outline" title={label} detail={`Locked · ${description}`} />
        );
      })}
    </Card>
  );
}
