import type { PropsWithChildren, ReactNode } from "react";
import { Actions } from "./containers";
import { Icon } from "./icon";

interface EmptyStateProps {
  icon: string;
  title: string;
  description: string;
}

/** `children` are the next actions. */
export function EmptyState({ icon, title, description, children }: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <section className="card empty-state">
      <Icon path={icon} />
      <h2>{title}</h2>
      <p className="muted">{description}</p>
      {children !== undefined && <Actions>{children}</Actions>}
    </section>
  );
}
