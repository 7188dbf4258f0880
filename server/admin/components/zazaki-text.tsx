import type { PropsWithChildren, ReactNode } from "react";

/** The stylesheet sets the Zazaki typeface by the `lang` attribute. */
export function ZazakiText({ children }: PropsWithChildren): ReactNode {
  return <span lang="zza">{children}</span>;
}
