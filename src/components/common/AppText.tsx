import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { color, typeScale } from "../../styles/tokens";

type Props = TextProps & {
  variant?: keyof typeof typeScale;
  /** The softer ink for `secondary` and `caption`, else the main one. */
  tint?: string;
  centered?: boolean;
};

export function AppText({ variant = "body", tint, centered, style, ...props }: Props): ReactNode {
  const ink = tint ?? (variant === "secondary" || variant === "caption" ? color.inkSoft : color.ink);
  return (
    <Text
      role={variant === "title" || variant === "heading" ? "heading" : undefined}
      {...props}
      style={[typeScale[variant], { color: ink }, centered && { textAlign: "center" }, style]}
    />
  );
}
