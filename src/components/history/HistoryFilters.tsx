import { OCCASION_LABELS, OCCASIONS } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { HistoryFilter } from "../../services/history";
import { space } from "../../styles/tokens";
import { Chip } from "../common/Chip";

type Props = { filter: HistoryFilter; onChange(filter: HistoryFilter): void };

const SORTS = [
  { sort: "date", label: "Newest" },
  { sort: "score", label: "Top score" },
] as const;

export function HistoryFilters({ filter, onChange }: Props): ReactNode {
  return (
    <View style={styles.filters}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={[styles.row, styles.inset]}>
        <View role="radiogroup" aria-label="Occasion" style={styles.row}>
          {[undefined, ...OCCASIONS].map((occasion) => (
            <Chip
              key={occasion ?? "all"}
              label={occasion ? OCCASION_LABELS[occasion] : "All"}
              selected={occasion === filter.occasion}
              onPress={() => onChange({ ...filter, occasion })}
            />
          ))}
        </View>
      </ScrollView>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={[styles.row, styles.inset]}>
        <View role="radiogroup" aria-label="Sort by" style={styles.row}>
          {SORTS.map(({ sort, label }) => (
            <Chip
              key={sort}
              label={label}
              look="dark"
              selected={sort === filter.sort}
              onPress={() => onChange({ ...filter, sort })}
            />
          ))}
        </View>
        <Chip
          label="Favorites"
          role="checkbox"
          look="dark"
          icon="favorite-border"
          selected={!!filter.favorite}
          onPress={() => onChange({ ...filter, favorite: filter.favorite ? undefined : true })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm, paddingBottom: space.md },
  row: { flexDirection: "row", gap: space.sm },
  inset: { paddingHorizontal: space.gutter },
});
