import { FAIR_USE_CHECKS_PER_DAY } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { Card } from "../common/Card";
import { InfoRow } from "../common/InfoRow";

export function Benefits(): ReactNode {
  return (
    <Card>
      <InfoRow icon="all-inclusive" title="Unlimited checks" detail={`Fair use is ${FAIR_USE_CHECKS_PER_DAY} a day.`} />
      <InfoRow icon="auto-awesome" title="Deeper insights" detail="Silhouette notes and other pieces." />
      <InfoRow icon="block" title="No ads" detail="Anywhere in the app." />
    </Card>
  );
}
