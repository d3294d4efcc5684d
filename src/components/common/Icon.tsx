import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactNode } from "react";
import { color } from "../../styles/tokens";

export type IconName = keyof typeof MaterialIcons.glyphMap;

type Props = { name: IconName; size?: number; tint?: string };

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, tint = color.ink }: Props): ReactNode {
  return <MaterialIcons name={name} size={size} color={tint} aria-hidden />;
}
