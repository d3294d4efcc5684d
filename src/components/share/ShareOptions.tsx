import { REFERRAL_BONUS_CHECKS } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ShareChoices } from "../../services/sharing/card";
import { space } from "../../styles/tokens";
import { Chip } from "../common/Chip";
import { ChipGroup } from "../common/ChipGroup";
import { OptionRow } from "../common/OptionRow";
import { PicturePicker } from "./PicturePicker";

type Props = { choices: ShareChoices; faceFound: boolean; onChange(changes: Partial<ShareChoices>): void };

const FORMATS = [
  { format: "story", label: "Story 9:16", icon: "stay-current-portrait" },
  { format: "post", label: "Post 4:5", icon: "crop-portrait" },
] as const;

export function ShareOptions({ choices, faceFound, onChange }: Props): ReactNode {
  return (
    <View style={styles.options}>
      <ChipGroup label="Size">
        {FORMATS.map(({ format, ...chip }) => (
          <Chip
            key={format}
            {...chip}
            look="dark"
            selected={format === choices.format}
            onPress={() => onChange({ format })}
            style={styles.format}
          />
        ))}
      </ChipGroup>
      <PicturePicker value={choices.picture} faceFound={faceFound} onChange={(picture) => onChange({ picture })} />
      <OptionRow
        role="checkbox"
        icon="card-giftcard"
        title="Add my invite code"
        subtitle={`${REFERRAL_BONUS_CHECKS} extra checks for you and a friend`}
        selected={choices.inviteCode}
        onPress={() => onChange({ inviteCode: !choices.inviteCode })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm },
  format: { flexGrow: 1 },
});
