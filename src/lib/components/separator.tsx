import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/src/lib/theme/theme";

export function Separator(): ReactNode {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: usePalette().border }} />;
}
