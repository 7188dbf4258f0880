import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type TextStyle, View } from "react-native";
import Svg, { G, Rect } from "react-native-svg";
import { toLocalDate } from "@/core/dates/local-date";
import { LIGHT_PALETTE } from "@/core/design/palette";
import type { GameResult } from "@/core/games/game-result";
import { GridShapes } from "@/src/features/games/components/grid-shapes";
import { formatScore } from "@/src/features/games/format-score";
import { AppText, type AppTextProps } from "@/src/lib/components/app-text";
import { LogoShapes } from "@/src/lib/components/logo";
import { RidgeShapes } from "@/src/lib/components/ridge";
import { formatDate } from "@/src/lib/i18n/format";

/** The card's coordinate system. Every position and size in this file is in these units. */
export const CARD_SIZE = { width: 360, height: 400 };

// The card is an image for other people, so it does not follow the theme.
const SQUARE_COLORS = {
  absent: LIGHT_PALETTE.border,
  present: LIGHT_PALETTE.tilePresent,
  correct: LIGHT_PALETTE.success,
};
const SQUARE_GAP = 4;
const GRID_PADDING = 12;

/**
 * Shows the game, score and date, and never a word. The graphics are SVG. The text is laid over them as native text,
 * so that it has the same fonts as the rest of the app, on screen and in a capture.
 */
export function ResultCard({ result, width }: { result: GameResult; width: number }): ReactNode {
  const { t } = useTranslation();
  const scale = width / CARD_SIZE.width;
  const game = t(`games.${result.game}.title`);
  const score = formatScore(result.game, result.score);
  const date = formatDate(result.puzzleDate ?? toLocalDate(new Date(result.playedAt)));

  function getTextStyle({ top, fontSize, margin = 20 }: { top: number; fontSize: number; margin?: number }): TextStyle {
    return {
      position: "absolute",
      top: top * scale,
      left: margin * scale,
      right: margin * scale,
      fontSize: fontSize * scale,
      lineHeight: 1.4 * fontSize * scale,
    };
  }

  return (
    <View accessible role="img" aria-label={t("games.result.card", { game, score, date })} style={{ width }}>
      <Svg width={width} height={CARD_SIZE.height * scale} viewBox={`0 0 ${CARD_SIZE.width} ${CARD_SIZE.height}`}>
        <Rect {...CARD_SIZE} fill={LIGHT_PALETTE.brand} />
        <G transform="translate(20 20) scale(0.3)">
          <LogoShapes />
        </G>
        <G transform="translate(0 280)">
          <RidgeShapes />
        </G>
        <GridPanel result={result} />
      </Svg>
      <CardText variant="zazakiTitle" style={getTextStyle({ top: 22, fontSize: 18, margin: 57 })}>
        {t("common.appName")}
      </CardText>
      <CardText align="right" style={getTextStyle({ top: 25, fontSize: 14 })}>
        {date}
      </CardText>
      <CardText align="center" style={getTextStyle({ top: 66, fontSize: 16 })}>
        {game}
      </CardText>
      <CardText variant="title" align="center" style={getTextStyle({ top: 86, fontSize: 48 })}>
        {score}
      </CardText>
      {result.game !== "daily" && (
        <CardText align="center" style={getTextStyle({ top: 150, fontSize: 14 })}>
          {t(`games.${result.game}.scoreUnit`)}
        </CardText>
      )}
    </View>
  );
}

function CardText(props: AppTextProps): ReactNode {
  return <AppText color="onBrand" allowFontScaling={false} {...props} />;
}

function GridPanel({ result: { game, grid } }: { result: GameResult }): ReactNode {
  const { top, squareSize } = game === "daily" ? { top: 160, squareSize: 24 } : { top: 188, squareSize: 28 };

  function getPanelLength(squareCount: number): number {
    return squareCount * (squareSize + SQUARE_GAP) - SQUARE_GAP + 2 * GRID_PADDING;
  }

  const width = getPanelLength(Math.max(...grid.map((row) => row.length)));
  const left = (CARD_SIZE.width - width) / 2;
  return (
    <G transform={`translate(${left} ${top})`}>
      <Rect width={width} height={getPanelLength(grid.length)} rx={12} fill={LIGHT_PALETTE.surface} />
      <GridShapes
        grid={grid}
        colors={SQUARE_COLORS}
        left={GRID_PADDING}
        top={GRID_PADDING}
        squareSize={squareSize}
        gap={SQUARE_GAP}
      />
    </G>
  );
}
