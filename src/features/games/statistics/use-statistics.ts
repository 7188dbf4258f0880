import { useGameQuery } from "@/src/features/games/use-game-data";
import { getStatistics, type Statistics } from "./statistics-queries";

export function useStatistics(): Statistics | undefined {
  return useGameQuery("statistics", getStatistics);
}
