require("react-native-gesture-handler/jestSetup");
require("react-native-get-random-values");

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));
jest.mock("expo-camera", () => require("./fakeDevice").cameraModule);
jest.mock("expo-image-picker", () => require("./fakeDevice").pickerModule);
jest.mock("expo-image-manipulator", () => require("./fakeDevice").manipulatorModule);
// Its frames would update the screen between a test's steps.
jest.mock("../hooks/useCountUp", () => ({ useCountUp: (target) => target }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("../services/reminders/deviceReminders", () => require("../services/reminders/deviceReminders.web"));

const { act, configure } = require("@testing-library/react-native");
configure({ asyncUtilTimeout: 20_000 });
require("@tanstack/react-query").notifyManager.setNotifyFunction((notify) => act(() => void notify()));

beforeEach(async () => {
  await require("@react-native-async-storage/async-storage").clear();
  require("./fakeDevice").resetDevice();
});
