import type { PropsWithChildren, ReactNode } from "react";

interface TableProps {
  label: string;
  headers: readonly ReactNode[];
}

/** `children` are `<tr>` elements. The container is focusable, so that a keyboard can scroll a wide table. */
export function Table({ label, headers, children }: PropsWithChildren<TableProps>): ReactNode {
  return (
    <div className="table-container" role="group" aria-label={label} tabIndex={0}>
      <table aria-label={label}>
        <thead>
          <tr>
            {headers.map((header, index) => (
              <th key={index} scope="col">
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}
