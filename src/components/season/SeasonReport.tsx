import type { ColorAnalysis } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { formatDay } from "../../services/dates";
import { capitalized } from "../../services/wording";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Section } from "../common/Section";
import { SwatchGrid } from "./SwatchGrid";

type Props = { analysis: ColorAnalysis };

export function SeasonReport({ analysis }: Props): ReactNode {
  const { season, undertone, summary, bestHex, avoidHex, colorNames, createdAt } = analysis;
  return (
    <>
      <Card>
        <AppText variant="caption">Estimated on {formatDay(createdAt)}</AppText>
        <AppText variant="title">{season}</AppText>
        <AppText variant="label">{capitalized(undertone)} undertone</AppText>
        <AppText variant="secondary">{summary}</AppText>
      </Card>
      <Section title="Best colors">
        <SwatchGrid hexes={bestHex} names={colorNames} />
      </Section>
      <Section title="Colors to avoid">
        <SwatchGrid hexes={avoidHex} names={colorNames} />
      </Section>
    </>
  );
}
