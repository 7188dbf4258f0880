import type { ReactNode } from "react";

export function AudioPlayer({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <figure className="field">
      <figcaption>{label}</figcaption>
      <audio controls preload="metadata" src={url} aria-label={label} />
    </figure>
  );
}
