import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";

type Props = {
  icon: IconName;
  title: string;
  body?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
};

/** Fills the place of content that is not there: an empty list, a failure, something deleted. */
export function MessageView({ icon, title, body, children }: Props): ReactNode {
  return (
    <View style={styles.view}>
      <IconBadge name={icon} diameter={72} fill={color.accentTint} />
      <AppText variant="heading" centered style={styles.title}>
        {title}
      </AppText>
      {body && (
        <AppText tint={color.inkSoft} centered>
          {body}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm, padding: space.gutter },
  title: { marginTop: space.sm },
  actions: { width: "100%", maxWidth: 320, gap: space.sm, marginTop: space.md },
});
