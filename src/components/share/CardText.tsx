import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { lineHeightOf } from "../../services/sharing/layout";
import { color, font } from "../../styles/tokens";
import { px } from "./cardUnits";

type Props = TextProps & {
  /** In pixels of the file. */
  size: number;
  weight?: keyof typeof font;
  tint?: string;
};

/** A card is a picture, so its text does not follow the system's text size. */
export function CardText({ size, weight = "bold", tint = color.ink, style, ...props }: Props): ReactNode {
  return (
    <Text
      {...props}
      allowFontScaling={false}
      style={[{ fontFamily: font[weight], fontSize: px(size), lineHeight: px(lineHeightOf(size)), color: tint }, style]}
    />
  );
}
