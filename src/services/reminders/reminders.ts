/** The daily reminder. There is at most one: `schedule` replaces the last. */
export type Reminders = {
  /** `time` is local, such as "08:30". */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  /** Whether reminders may show. It asks the user at most once while the app runs. */
  requestPermission(): Promise<boolean>;
};
