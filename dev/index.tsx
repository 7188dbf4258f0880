import "@expo/metro-runtime";
import "./preview.css";
import { registerApp } from "@/src/register-app";
import { createPreviewServices } from "./fakes/create-preview-services";

registerApp(createPreviewServices());
