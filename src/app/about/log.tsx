export { LogScreen as default } from "@/src/features/about/log-screen";
