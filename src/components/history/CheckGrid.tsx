import type { Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useHistory } from "../../hooks/useHistory";
import { isNarrowed, type HistoryFilter } from "../../services/history";
import { size, space } from "../../styles/tokens";
import { Button } from "../common/Button";
import { ErrorView } from "../common/ErrorView";
import { LoadingView } from "../common/LoadingView";
import { MessageView } from "../common/MessageView";
import { StaleNotice } from "../common/StaleNotice";
import { CheckTile } from "./CheckTile";

type Props = { filter: HistoryFilter; onPress(check: Check): void };

export function CheckGrid({ filter, onPress }: Props): ReactNode {
  const { checks, error, loadingMore, loadMore, retry } = useHistory(filter);
  if (!checks) return error ? <ErrorView error={error} onRetry={retry} /> : <LoadingView />;

  const empty = isNarrowed(filter) ? (
    <MessageView icon="filter-list" title="No checks match" body="Try another occasion, or turn Favorites off." />
  ) : (
    <MessageView icon="photo-library" title="No fit checks yet" body="Check an outfit and it will be saved here." />
  );

  return (
    <>
      {error && (
        <View style={styles.notice}>
          <StaleNotice error={error} />
        </View>
      )}
      <FlatList
        data={checks}
        numColumns={2}
        renderItem={({ item }) => <CheckTile check={item} onPress={onPress} />}
        initialNumToRender={3}
        windowSize={7}
        onEndReached={loadMore}
        ListEmptyComponent={empty}
        ListFooterComponent={
          loadingMore ? <LoadingView /> : error && <Button label="Retry" kind="quiet" icon="refresh" onPress={retry} />
        }
        contentContainerStyle={styles.grid}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  // Each tile brings half the gap between columns. The last row scrolls clear of a floating button.
  grid: { flexGrow: 1, paddingHorizontal: space.gutter - space.md / 2, paddingBottom: size.button + space.lg },
});
