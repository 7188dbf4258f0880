import type { ComponentProps, ReactNode } from "react";
import { Icon } from "./icon";

interface Appearance {
  variant?: "primary" | "tonal" | "danger" | "plain";
  icon?: string;
}

export function Button({
  variant = "primary",
  icon,
  children,
  ...props
}: Appearance & ComponentProps<"button">): ReactNode {
  return (
    <button className={`button ${variant}`} {...props}>
      {icon !== undefined && <Icon path={icon} />}
      {children}
    </button>
  );
}

export function ButtonLink({
  variant = "tonal",
  icon,
  children,
  ...props
}: Appearance & ComponentProps<"a">): ReactNode {
  return (
    <a className={`button ${variant}`} {...props}>
      {icon !== undefined && <Icon path={icon} />}
      {children}
    </a>
  );
}
