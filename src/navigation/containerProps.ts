import { DefaultTheme } from "@react-navigation/native";
import { color } from "../styles/tokens";

export const containerProps = {
  documentTitle: { enabled: false },
  theme: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: color.ground, card: color.ground, border: color.hairline },
  },
};
