import { NavigationContainer, type InitialState } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { AnalyzingScreen } from "../screens/AnalyzingScreen";
import { CaptureScreen } from "../screens/CaptureScreen";
import { ChallengeScreen } from "../screens/ChallengeScreen";
import { ColorSeasonScreen } from "../screens/ColorSeasonScreen";
import { CompareScreen } from "../screens/CompareScreen";
import { ComparisonScreen } from "../screens/ComparisonScreen";
import { ComparisonsScreen } from "../screens/ComparisonsScreen";
import { InviteScreen } from "../screens/InviteScreen";
import { OccasionScreen } from "../screens/OccasionScreen";
import { PaywallScreen } from "../screens/PaywallScreen";
import { ResultScreen } from "../screens/ResultScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { ShareComparisonScreen } from "../screens/ShareComparisonScreen";
import { ShareScreen } from "../screens/ShareScreen";
import { containerProps } from "./containerProps";
import type { AppRoutes } from "./routes";
import { Tabs } from "./Tabs";

type Props = { initialState?: InitialState };

const Stack = createNativeStackNavigator<AppRoutes>();

export function AppStack({ initialState }: Props): ReactNode {
  return (
    <NavigationContainer {...containerProps} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="Occasion" component={OccasionScreen} />
        {/* See-through at first, so that a quick answer goes straight from Submit to Result. */}
        <Stack.Screen
          name="Analyzing"
          component={AnalyzingScreen}
          options={{ presentation: "transparentModal", animation: "none" }}
        />
        <Stack.Screen
          name="Result"
          component={ResultScreen}
          options={({ route }) => ({ animation: route.params.fresh ? "none" : "default" })}
        />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Comparison" component={ComparisonScreen} />
        <Stack.Screen name="Comparisons" component={ComparisonsScreen} />
        <Stack.Screen name="ShareComparison" component={ShareComparisonScreen} />
        <Stack.Screen name="ColorSeason" component={ColorSeasonScreen} />
        <Stack.Screen name="Challenge" component={ChallengeScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
