import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AdInterstitial } from "../components/ads/AdInterstitial";
import { Icon, type IconName } from "../components/common/Icon";
import { useReminderSchedule } from "../hooks/useReminder";
import { HistoryScreen } from "../screens/HistoryScreen";
import { HomeScreen } from "../screens/HomeScreen";
import { StatsScreen } from "../screens/StatsScreen";
import { color, radius, space, typeScale } from "../styles/tokens";
import type { TabRoutes } from "./routes";

const Tab = createBottomTabNavigator<TabRoutes>();
const ICONS: Record<keyof TabRoutes, IconName> = { Home: "checkroom", History: "photo-library", Stats: "insights" };
const HEIGHT_WITHOUT_LABEL = 46;

export function Tabs(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const height = HEIGHT_WITHOUT_LABEL + typeScale.caption.lineHeight * useWindowDimensions().fontScale + bottom;
  useReminderSchedule();
  return (
    <>
      <Tab.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarActiveTintColor: color.ink,
          tabBarInactiveTintColor: color.inkSoft,
          tabBarAccessibilityLabel: route.name,
          tabBarAllowFontScaling: true,
          tabBarLabelPosition: "below-icon",
          tabBarLabelStyle: typeScale.caption,
          tabBarStyle: [styles.bar, { height }],
          tabBarIcon: ({ focused }) => (
            <View style={[styles.icon, focused && styles.current]}>
              <Icon name={ICONS[route.name]} size={22} tint={focused ? color.ink : color.inkSoft} />
            </View>
          ),
        })}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="History" component={HistoryScreen} />
        <Tab.Screen name="Stats" component={StatsScreen} />
      </Tab.Navigator>
      <AdInterstitial />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.xs, elevation: 0 },
  icon: { width: 56, height: 28, borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
  current: { backgroundColor: color.accentTint },
});
