export { PuzzleScreen as default } from "@/src/features/games/puzzle/puzzle-screen";
