import type { ReactNode } from "react";
import { G, Rect } from "react-native-svg";
import type { LetterState } from "@/core/games/letters";

interface GridShapesProps {
  grid: LetterState[][];
  colors: Record<LetterState, string>;
  left: number;
  top: number;
  squareSize: number;
  gap: number;
}

/** Rows of coloured squares without letters, for use inside an `Svg`. */
export function GridShapes({ grid, colors, left, top, squareSize, gap }: GridShapesProps): ReactNode {
  return grid.map((row, rowIndex) => (
    <G key={rowIndex}>
      {row.map((state, columnIndex) => (
        <Rect
          key={columnIndex}
          transform={`translate(${left + columnIndex * (squareSize + gap)} ${top + rowIndex * (squareSize + gap)})`}
          width={squareSize}
          height={squareSize}
          rx={squareSize / 5}
          fill={colors[state]}
        />
      ))}
    </G>
  ));
}
