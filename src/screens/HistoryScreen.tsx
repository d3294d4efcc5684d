import type { Check } from "@outfit-rating/contract";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AdBanner } from "../components/ads/AdBanner";
import { IconButton } from "../components/common/IconButton";
import { Screen } from "../components/common/Screen";
import { TopBar } from "../components/common/TopBar";
import { CheckGrid } from "../components/history/CheckGrid";
import { HistoryFilters } from "../components/history/HistoryFilters";
import { useRefreshOnFocus } from "../hooks/useRefreshOnFocus";
import { ALL_CHECKS } from "../services/history";
import { color, size, space } from "../styles/tokens";

export function HistoryScreen(): ReactNode {
  const navigation = useNavigation();
  const [filter, setFilter] = useState(ALL_CHECKS);
  const open = useCallback(({ id }: Check) => navigation.navigate("Result", { checkId: id }), [navigation]);
  useRefreshOnFocus();
  const header = (
    <TopBar title="History">
      <IconButton icon="compare" label="Past comparisons" onPress={() => navigation.navigate("Comparisons")} />
    </TopBar>
  );

  return (
    <Screen header={header} scroll={false}>
      <HistoryFilters filter={filter} onChange={setFilter} />
      <View style={styles.grid}>
        {/* The key starts each filter's list at its top. */}
        <CheckGrid key={JSON.stringify(filter)} filter={filter} onPress={open} />
        <IconButton
          icon="add"
          label="Check an outfit"
          onPress={() => navigation.navigate("Capture", { goal: "check" })}
          style={styles.add}
        />
      </View>
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  add: {
    position: "absolute",
    right: space.gutter,
    bottom: space.gutter,
    width: size.button,
    height: size.button,
    backgroundColor: color.accent,
  },
});
