import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { AdBanner } from "../components/ads/AdBanner";
import { QueryView } from "../components/common/QueryView";
import { Screen } from "../components/common/Screen";
import { TopBar } from "../components/common/TopBar";
import { StatsReport } from "../components/stats/StatsReport";
import { useRefreshOnFocus } from "../hooks/useRefreshOnFocus";
import { useStats } from "../hooks/useStats";
import { space } from "../styles/tokens";

export function StatsScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useStats();
  useRefreshOnFocus();

  return (
    <Screen header={<TopBar title="Stats" />} scroll={false}>
      {/* Nothing in the report takes focus, so the keyboard needs the list itself to scroll it. */}
      <ScrollView tabIndex={0} contentContainerStyle={styles.report}>
        <QueryView query={query}>
          {(stats) => (
            <StatsReport stats={stats} onCheckOutfit={() => navigation.navigate("Capture", { goal: "check" })} />
          )}
        </QueryView>
      </ScrollView>
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  report: { flexGrow: 1, gap: space.gutter, padding: space.gutter, paddingTop: space.sm },
});
