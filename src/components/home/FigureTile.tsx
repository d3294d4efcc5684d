import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon, type IconName } from "../common/Icon";

type Props = { icon?: IconName; figure: string | number; unit: string; note?: string };

export function FigureTile({ icon, figure, unit, note }: Props): ReactNode {
  return (
    <Card style={styles.tile}>
      {/* One text, so that a screen reader says "2 checks left today" in one go. */}
      <AppText variant="secondary">
        <AppText variant="title" role="none">
          {figure}
        </AppText>
        {`\n${unit}`}
      </AppText>
      {note && <AppText variant="label">{note}</AppText>}
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 0, minWidth: 138, gap: 0, paddingVertical: space.md },
  icon: { position: "absolute", top: 18, right: space.md },
});
