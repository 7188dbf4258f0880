import "@expo/metro-runtime";
import iconFont from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { loadAsync } from "expo-font";
import { registerApp } from "@/src/register-app";
import { cancelClicksAfterDrag } from "./fakes/cancel-clicks-after-drag";
import { createPreviewServices } from "./fakes/create-preview-services";

// A phone build embeds the icon font in its native project.
void loadAsync({ MaterialDesignIcons: iconFont });
cancelClicksAfterDrag();
registerApp(createPreviewServices());
