import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../contexts/ServicesContext";
import { useUser } from "../contexts/UserContext";

/** Undefined until a reminder is set. Looks again when the user comes back from the system's settings. */
export function useReminderPermission(): boolean | undefined {
  const { reminders } = useServices();
  const wanted = useUser().reminderTime !== null;
  const { data: permitted } = useQuery({
    queryKey: ["reminder-permission"],
    queryFn: () => reminders.requestPermission(),
    enabled: wanted,
    refetchOnWindowFocus: "always",
  });
  return wanted ? permitted : undefined;
}

/** Keeps this device's reminder at the account's time, whichever device set it. */
export function useReminderSchedule(): void {
  const { reminders } = useServices();
  const { reminderTime } = useUser();
  const permitted = useReminderPermission();
  useEffect(() => {
    if (reminderTime === null) void reminders.cancel();
    else if (permitted) void reminders.schedule(reminderTime);
  }, [permitted, reminders, reminderTime]);
}
