export { EntryScreen as default } from "@/src/features/entry/entry-screen";
