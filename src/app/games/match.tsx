export { MatchScreen as default } from "@/src/features/games/match/match-screen";
