jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.requireActual("@testing-library/react-native").configure({ asyncUtilTimeout: 20_000 });

// The date picker's Android dialogs are native modules that jest-expo does not know.
const { NativeModules } = jest.requireActual("react-native");
for (const dialog of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  NativeModules[`RNC${dialog}Picker`] = { open: jest.fn() };
}

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
