import type { CSSProperties, ReactNode } from "react";
import { color, font, radius, space, typeScale } from "../../styles/tokens";

type Props = { time: string; onChange(time: string): void };

/** The time is empty while the user has cleared part of it. */
export function TimeField({ time, onChange }: Props): ReactNode {
  return (
    <input type="time" aria-label="Time" value={time} onChange={({ target }) => onChange(target.value)} style={field} />
  );
}

const field: CSSProperties = {
  padding: space.gutter,
  border: "none",
  borderRadius: radius.card,
  backgroundColor: color.card,
  color: color.ink,
  fontFamily: font.semibold,
  fontSize: typeScale.heading.fontSize,
};
