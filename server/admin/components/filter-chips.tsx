import type { ReactNode } from "react";

interface FilterChipsProps {
  label: string;
  chips: { label: string; href: string; isSelected: boolean }[];
}

export function FilterChips({ label, chips }: FilterChipsProps): ReactNode {
  return (
    <nav className="chips" aria-label={label}>
      {chips.map((chip) => (
        <a key={chip.href} href={chip.href} aria-current={chip.isSelected}>
          {chip.label}
        </a>
      ))}
    </nav>
  );
}
