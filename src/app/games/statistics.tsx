export { StatisticsScreen as default } from "@/src/features/games/statistics/statistics-screen";
