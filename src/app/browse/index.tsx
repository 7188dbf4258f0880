export { BrowseScreen as default } from "@/src/features/browse/browse-screen";
