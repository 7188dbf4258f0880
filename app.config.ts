import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const BRAND_COLOR = "#7B2CDB";
const MICROPHONE_PURPOSE = {
  tr: "Çekuye, mikrofonu yalnızca göndermek istediğin telaffuzu kaydetmek için kullanır.",
  en: "Çekuye uses the microphone only to record a pronunciation that you choose to send.",
};

/** Added by the Expo template or by libraries, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.ACCESS_WIFI_STATE",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];

export default function createAppConfig(): ExpoConfig {
  // The development variant installs beside the release and may use an http server.
  const isDevelopment = process.env.APP_VARIANT === "development";
  if (!isDevelopment) {
    assertHttpsUrl(process.env.EXPO_PUBLIC_API_URL);
  }
  const applicationId = isDevelopment ? "org.cekuye.app.dev" : "org.cekuye.app";

  return {
    name: isDevelopment ? "Çekuye Dev" : "Çekuye",
    slug: "cekuye",
    scheme: "cekuye",
    version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: BRAND_COLOR,
    icon: "./assets/images/icon.png",
    locales: {
      tr: { ios: { NSMicrophoneUsageDescription: MICROPHONE_PURPOSE.tr } },
      en: { ios: { NSMicrophoneUsageDescription: MICROPHONE_PURPOSE.en } },
    },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: "1",
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      versionCode: 1,
      // A cloud backup would copy history, notes and the deviceId to a third party.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/images/adaptive-icon.png",
        monochromeImage: "./assets/images/adaptive-icon.png",
        backgroundColor: "#FFFFFF",
      },
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      blockedPermissions: UNUSED_PERMISSIONS,
    },
    plugins: [
      "expo-asset",
      ["expo-audio", { microphonePermission: MICROPHONE_PURPOSE.tr, enableBackgroundPlayback: false }],
      "expo-background-task",
      "expo-font",
      ["expo-localization", { supportedLocales: ["tr", "en"], supportsRTL: false }],
      ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: BRAND_COLOR }],
      ["expo-router", { sitemap: false }],
      [
        "expo-splash-screen",
        { image: "./assets/images/splash-icon.png", imageWidth: 112, backgroundColor: BRAND_COLOR },
      ],
      "expo-sqlite",
      "@react-native-community/datetimepicker",
      "@react-native-vector-icons/material-design-icons",
    ],
    experiments: { typedRoutes: true },
  };
}

function assertHttpsUrl(serverUrl: string | undefined): void {
  if (URL.parse(serverUrl ?? "")?.protocol !== "https:") {
    throw new Error(`A release build needs an https address in EXPO_PUBLIC_API_URL: actual=${serverUrl ?? "unset"}`);
  }
}
