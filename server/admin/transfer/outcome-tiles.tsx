import type { ReactNode } from "react";
import { formatNumber, useLanguage, useMessages } from "@/server/admin/localization";
import { type Outcome, OUTCOMES } from "@/server/import/staging/import-types";
import { IMPORT_MESSAGES } from "./import-messages";

interface OutcomeTilesProps {
  counts: Record<Outcome, number>;
  selectedOutcome?: Outcome;
  /** Without it, the tiles are not links. */
  getOutcomeUrl?: (outcome: Outcome) => string;
}

export function OutcomeTiles({ counts, selectedOutcome, getOutcomeUrl }: OutcomeTilesProps): ReactNode {
  const messages = useMessages(IMPORT_MESSAGES);
  const language = useLanguage();
  const Tile = getOutcomeUrl === undefined ? "div" : "a";
  return (
    <div className="outcome-tiles">
      {OUTCOMES.map((outcome) => (
        <Tile
          key={outcome}
          href={getOutcomeUrl?.(outcome)}
          aria-current={outcome === selectedOutcome}
          data-has-errors={outcome === "invalid" && counts.invalid > 0}
        >
          <span className="figure">{formatNumber(counts[outcome], language)}</span>
          <span className="hint">{messages.outcomes[outcome]}</span>
        </Tile>
      ))}
    </div>
  );
}
