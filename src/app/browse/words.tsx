export { WordListScreen as default } from "@/src/features/browse/word-list-screen";
