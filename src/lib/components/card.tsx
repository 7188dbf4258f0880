import { Children, Fragment, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";
import { Separator } from "./separator";

/** A padded surface. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.card, { backgroundColor: usePalette().surface }, style]} {...viewProps} />;
}

/** A surface whose direct children are rows, with a separator between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.rowGroup}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, borderRadius: RADIUS.card, overflow: "hidden" },
  rowGroup: { padding: 0 },
});
