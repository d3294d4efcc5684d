import type { Stats } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { Button } from "../common/Button";
import { MessageView } from "../common/MessageView";
import { Section } from "../common/Section";
import { BadgeList } from "./BadgeList";
import { CategoryAverages } from "./CategoryAverages";
import { ScoreChart } from "./ScoreChart";
import { StatTiles } from "./StatTiles";

type Props = { stats: Stats; onCheckOutfit(): void };

const FEWEST_CHECKS = 2;

export function StatsReport({ stats, onCheckOutfit }: Props): ReactNode {
  return (
    <>
      {stats.checkCount >= FEWEST_CHECKS && stats.categoryAverages ? (
        <>
          <StatTiles stats={stats} />
          <Section title="Scores over time">
            <ScoreChart trend={stats.trend} />
          </Section>
          <Section title="Average by category">
            <CategoryAverages averages={stats.categoryAverages} />
          </Section>
        </>
      ) : (
        <MessageView
          icon="insights"
          title={`Your stats start at ${FEWEST_CHECKS} checks`}
          body="Your average, streaks and progress will show here."
        >
          <Button label="Check an outfit" onPress={onCheckOutfit} />
        </MessageView>
      )}
      <Section title="Badges">
        <BadgeList badges={stats.badges} />
      </Section>
    </>
  );
}
