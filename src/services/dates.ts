/** Such as "Jan 6, 2027". */
export const formatDay = (instant: string): string =>
  new Date(instant).toLocaleDateString(undefined, { dateStyle: "medium" });

/** Such as "8:30 AM". */
export const formatClock = (moment: Date): string => moment.toLocaleTimeString(undefined, { timeStyle: "short" });

/** Such as "Jan 6, 2027, 8:30 AM". */
export const formatMoment = (instant: string): string =>
  new Date(instant).toLocaleString(undefined, { dateStyle: "medium", timeStyle: "short" });

/** A local time such as "08:30" as a Date. The day is one on which no zone changed its clocks. */
export const onClock = (time: string): Date => new Date(`2020-02-05T${time}:00`);

/** The reverse of `onClock`. */
export const clockTimeOf = (moment: Date): string => moment.toTimeString().slice(0, 5);
