import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { EmailCodeScreen } from "../screens/EmailCodeScreen";
import { WelcomeScreen } from "../screens/WelcomeScreen";
import { containerProps } from "./containerProps";
import type { SignInRoutes } from "./routes";

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInStack(): ReactNode {
  return (
    <NavigationContainer {...containerProps}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
