import type { DetailChanges } from "@outfit-rating/contract";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Choice, Question } from "../../services/pieces/choices";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Chip } from "../common/Chip";
import { ChipGroup } from "../common/ChipGroup";
import { Reveal } from "../common/Reveal";
import { ColorDot } from "../result/ColorDot";
import { FoldHeader } from "./FoldHeader";

type Props = { question: Question; onAnswer(changes: DetailChanges): void };

export function QuestionChips({ question: { title, likely, others }, onAnswer }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const chip = ({ label, changes, selected, hex }: Choice): ReactNode => (
    <Chip
      key={label}
      look="dark"
      label={label}
      leading={hex && <ColorDot hex={hex} diameter={18} />}
      selected={selected}
      onPress={() => selected || onAnswer(changes)}
    />
  );
  return (
    <View>
      {others.length > 0 ? (
        <FoldHeader title={title} open={open} onToggle={() => setOpen(!open)} />
      ) : (
        <AppText variant="strong" style={styles.title}>
          {title}
        </AppText>
      )}
      <ChipGroup label={title}>{likely.map(chip)}</ChipGroup>
      <Reveal open={open}>
        <View style={styles.others}>
          <ChipGroup label={`${title}, more`}>{others.map(chip)}</ChipGroup>
        </View>
      </Reveal>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: 11 },
  others: { paddingTop: space.sm },
});
