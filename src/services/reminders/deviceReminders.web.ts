// A closed browser tab cannot show a notification at a set time.
export { createRecordingReminders as createDeviceReminders } from "./recordingReminders";
