export { PrivacyScreen as default } from "@/src/features/about/privacy-screen";
