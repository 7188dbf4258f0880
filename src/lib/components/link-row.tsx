import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { Icon, type IconName } from "./icon";
import { ListRow } from "./list-row";

/** A settings row that opens another screen. */
export function LinkRow({ icon, title, href }: { icon: IconName; title: string; href: Href }): ReactNode {
  return <ListRow hasChevron leading={<Icon name={icon} />} title={title} onPress={() => router.push(href)} />;
}
