import "@expo/metro-runtime";
import { registerApp } from "@/src/register-app";
import { cancelClicksAfterDrag } from "./fakes/cancel-clicks-after-drag";
import { createPreviewServices } from "./fakes/create-preview-services";

cancelClicksAfterDrag();
registerApp(createPreviewServices());
