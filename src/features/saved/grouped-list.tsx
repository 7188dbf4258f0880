import type { ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import type { Action } from "@/src/lib/components/button";
import { SectionHeader } from "@/src/lib/components/section-header";
import { Separator } from "@/src/lib/components/separator";

/** The bottom padding that lets the last row of a list scroll above the snackbar. */
export const SNACKBAR_CLEARANCE = 72;

interface GroupedListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Consecutive items with the same title share one header. */
  getGroupTitle: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Appears in the first header. */
  action?: Action;
  onEndReached: () => void;
}

export function GroupedList<Item>(props: GroupedListProps<Item>): ReactNode {
  const { items, getKey, getGroupTitle, renderRow, action, onEndReached } = props;
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      initialNumToRender={12}
      // Each mounted row holds gesture handlers, so the window is a third of the default.
      windowSize={7}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => {
        const title = getGroupTitle(item);
        const previousItem = items[index - 1];
        const startsGroup = previousItem === undefined || getGroupTitle(previousItem) !== title;
        return (
          <>
            {startsGroup && <SectionHeader isInList title={title} action={index === 0 ? action : undefined} />}
            {renderRow(item)}
            <Separator />
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SNACKBAR_CLEARANCE },
});
