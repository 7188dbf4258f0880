export { ContributeScreen as default } from "@/src/features/contribute/contribute-screen";
