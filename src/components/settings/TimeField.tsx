import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { clockTimeOf, formatClock, onClock } from "../../services/dates";
import { OptionRow } from "../common/OptionRow";

/** Times are 24-hour, such as "08:30". */
type Props = { time: string; onChange(time: string): void };

export function TimeField({ time, onChange }: Props): ReactNode {
  const picker = {
    mode: "time" as const,
    value: onClock(time),
    onValueChange: (_: unknown, moment: Date) => onChange(clockTimeOf(moment)),
  };
  // Android's picker is a dialog of its own.
  if (Platform.OS === "android") {
    return (
      <OptionRow
        icon="schedule"
        title={formatClock(picker.value)}
        subtitle="Change the time"
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return <DateTimePicker {...picker} display="spinner" themeVariant="light" accessibilityLabel="Time" />;
}
