import { DefaultTheme } from "@react-navigation/native";
import { color } from "../styles/tokens";
import { browserHistory } from "./browserHistory";

export const containerProps = {
  documentTitle: { enabled: false },
  linking: browserHistory,
  theme: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: color.ground, card: color.ground, border: color.hairline },
  },
};
