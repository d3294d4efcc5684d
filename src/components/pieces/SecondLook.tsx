import type { ReactNode } from "react";
import { useCheckUpdate } from "../../hooks/useCheckUpdate";
import { messageOf } from "../../services/errors";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { ErrorText } from "../common/ErrorText";

type Props = { checkId: string };

/** For a check whose pieces were stored without details. Saving an empty list of corrections brings them. */
export function SecondLook({ checkId }: Props): ReactNode {
  const { mutate, isPending, error } = useCheckUpdate(checkId);
  return (
    <>
      <AppText>
        This check is from before pieces could be corrected. The stylist can look at the photo again, for free. The
        scores stay, and the words are written afresh.
      </AppText>
      <ErrorText message={error && messageOf(error)} />
      <Button label="Look again" busy={isPending} onPress={() => mutate({ corrections: [] })} />
    </>
  );
}
