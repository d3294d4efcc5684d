import type { ReactNode } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { color, radius, size, space, typeScale } from "../../styles/tokens";
import { AppText } from "./AppText";
import { ErrorText } from "./ErrorText";

type Props = TextInputProps & { label: string; error?: string | null };

export function TextField({ label, error, style, ...props }: Props): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={color.inkSoft}
        {...props}
        style={[styles.input, !!error && styles.invalid, style]}
      />
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    minHeight: size.button,
    paddingHorizontal: space.gutter,
    borderWidth: 1,
    borderColor: color.hairline,
    borderRadius: radius.card,
    backgroundColor: color.card,
    color: color.ink,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
  },
  invalid: { borderColor: color.danger },
});
