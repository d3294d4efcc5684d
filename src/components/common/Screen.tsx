import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode, type Ref } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { color, size, space } from "../../styles/tokens";

type Props = {
  /** Stays above the content: a `TopBar`. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard: the main button. */
  footer?: ReactNode;
  /** False for content that scrolls by itself or fills the screen. It then gets no padding. */
  scroll?: boolean;
  /** For a screen that lays out more than one column on a wide window. */
  maxWidth?: number;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The frame of every screen: clear of the system's bars, and one readable column on a wide window. */
export function Screen(props: Props): ReactNode {
  const { header, footer, scroll = true, maxWidth = size.column, scrollRef, contentStyle, children } = props;
  const column = [styles.column, { maxWidth }];
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: aboveTabBar ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={column}>{header}</View>}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            // Content with nothing to press could not otherwise be scrolled from a keyboard.
            tabIndex={Platform.OS === "web" ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <View style={[column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.ground },
  fill: { flex: 1 },
  column: { width: "100%", alignSelf: "center" },
  content: { flexGrow: 1, gap: space.gutter, padding: space.gutter, paddingTop: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
