import type { ReactNode } from "react";

/** A decorative icon. `path` is a constant from `@mdi/js`. */
export function Icon({ path }: { path: string }): ReactNode {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={path} />
    </svg>
  );
}
