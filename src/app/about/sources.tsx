export { SourcesScreen as default } from "@/src/features/about/sources-screen";
