import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { useUser } from "../contexts/UserContext";

/**
 * Keeps this device's reminder at the account's time, whichever device set it. It does so again each time the user
 * comes back to the app, perhaps from the system's settings.
 */
export function useReminderSchedule(): UseQueryResult<"off" | "scheduled" | "refused"> {
  const { reminders } = useServices();
  const { reminderTime } = useUser();
  return useQuery({
    queryKey: ["reminder", reminderTime],
    async queryFn({ signal }) {
      if (reminderTime === null) return reminders.cancel().then(() => "off" as const);
      if (!(await reminders.requestPermission())) return "refused";
      // The time may have changed, or the user signed out, while the system's question was open.
      if (!signal.aborted) await reminders.schedule(reminderTime);
      return "scheduled";
    },
    staleTime: 0,
  });
}
