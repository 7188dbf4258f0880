import { ADMIN_PATHS } from "@/server/admin/admin-paths";

export const TRANSFER_PATHS = {
  imports: `${ADMIN_PATHS.transfer}/imports`,
  export: `${ADMIN_PATHS.transfer}/export`,
  guideAndCalendar: `${ADMIN_PATHS.transfer}/guide-and-calendar`,
  starterLexicon: `${ADMIN_PATHS.transfer}/starter-lexicon`,
};

type ImportAction = "settings" | "confirm" | "discard" | "undo" | "invalid-rows";

export function getImportPath(importId: number | ":importId", action?: ImportAction): string {
  const importPath = `${TRANSFER_PATHS.imports}/${importId}`;
  return action === undefined ? importPath : `${importPath}/${action}`;
}
