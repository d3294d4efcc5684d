export const CaptureScreen = (): null => null;
