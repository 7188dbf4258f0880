export { GamesScreen as default } from "@/src/features/games/games-screen";
