import type { ReactNode } from "react";
import { useUser } from "../../contexts/UserContext";
import { useUpdateMe } from "../../hooks/useMe";
import { messageOf } from "../../services/errors";
import { AppText } from "../common/AppText";
import { ErrorText } from "../common/ErrorText";
import { VOICE_HINTS, VoicePicker } from "../common/VoicePicker";

export function VoiceSetting(): ReactNode {
  const { defaultVoice } = useUser();
  const update = useUpdateMe();
  const voice = (update.isPending && update.variables.defaultVoice) || defaultVoice;

  return (
    <>
      <VoicePicker value={voice} onChange={(chosen) => update.mutate({ defaultVoice: chosen })} />
      <AppText variant="secondary">{VOICE_HINTS[voice]}</AppText>
      <ErrorText message={update.error && `Your voice wasn't changed. ${messageOf(update.error)}`} />
    </>
  );
}
