import type { PropsWithChildren, ReactNode } from "react";

export function Card({ title, children }: PropsWithChildren<{ title?: ReactNode }>): ReactNode {
  return (
    <section className="card stack">
      {title !== undefined && <h2>{title}</h2>}
      {children}
    </section>
  );
}

/** Lays its children out in equal columns that wrap in a narrow window. */
export function Columns({ children }: PropsWithChildren): ReactNode {
  return <div className="columns">{children}</div>;
}

export function Actions({ children }: PropsWithChildren): ReactNode {
  return <div className="actions">{children}</div>;
}
