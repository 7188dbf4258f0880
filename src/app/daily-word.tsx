export { DailyWordScreen as default } from "@/src/features/daily-word/daily-word-screen";
