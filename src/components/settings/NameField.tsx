import { DISPLAY_NAME_MAX_LENGTH } from "@outfit-rating/contract";
import type { ComponentProps, ReactNode } from "react";
import { TextField } from "../common/TextField";

type Props = Omit<ComponentProps<typeof TextField>, "label">;

export function NameField(props: Props): ReactNode {
  return (
    <TextField
      label="Your name (optional)"
      maxLength={DISPLAY_NAME_MAX_LENGTH}
      autoComplete="given-name"
      autoCapitalize="words"
      enterKeyHint="done"
      {...props}
    />
  );
}
