import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useRecordLookup } from "@/src/features/saved/use-record-lookup";
import { Screen } from "@/src/lib/components/screen";
import { useBackButton } from "@/src/lib/hooks/use-back-button";
import { useSetting } from "@/src/lib/hooks/use-setting";
import { OPPOSITE_DIRECTIONS } from "./run-search";
import { SearchDock } from "./search-dock";
import { SearchHome } from "./search-home";
import { SearchResults } from "./search-results";
import { useSearch } from "./use-search";

export function SearchScreen(): ReactNode {
  const [text, setText] = useState("");
  const [direction, setDirection] = useSetting("direction");
  const outcome = useSearch(text, direction);
  const recordLookup = useRecordLookup();
  const { query: linkedQuery } = useLocalSearchParams();

  useBackButton(text === "" ? null : () => setText(""));

  // The parameter is cleared after use, so that the same query can be requested again.
  useEffect(() => {
    if (typeof linkedQuery === "string") {
      setText(linkedQuery);
      router.setParams({ query: undefined });
    }
  }, [linkedQuery]);

  function switchDirection(): void {
    setDirection(OPPOSITE_DIRECTIONS[direction]);
  }

  function recordQuery(): void {
    if (text.trim() !== "") {
      recordLookup({ query: text.trim(), direction, entry: null });
    }
  }

  return (
    <Screen
      footer={
        <SearchDock
          text={text}
          direction={direction}
          onChangeText={setText}
          onSubmit={recordQuery}
          onSwitchDirection={switchDirection}
        />
      }
    >
      {outcome === null ? <SearchHome /> : <SearchResults outcome={outcome} onSwitchDirection={switchDirection} />}
    </Screen>
  );
}
