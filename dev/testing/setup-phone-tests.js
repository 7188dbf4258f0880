// Native modules cannot load under Jest. Each is replaced by the mock that its library ships, or by a fake of ours.
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => require("./fake-swipeable").FakeSwipeable);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("expo-audio", () => ({ ...require("./fake-audio-player"), ...require("./fake-audio-recorder") }));
jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digest: async (algorithm, bytes) => new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
    randomUUID,
  };
});
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageCode: "en" }]) }));
jest.mock("expo-network", () => require("./fake-network").fakeExpoNetwork);

// React Native's Jest preset omits the native commands that an Android ripple calls.
jest.requireMock("react-native/Libraries/Components/View/ViewNativeComponent").Commands = {
  hotspotUpdate: jest.fn(),
  setPressed: jest.fn(),
};
