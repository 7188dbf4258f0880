import { mdiTrayArrowDown } from "@mdi/js";
import type { ReactNode } from "react";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { Button, ButtonLink } from "@/server/admin/components/button";
import { useMessages } from "@/server/admin/localization";
import { IMPORT_MESSAGES } from "./import-messages";
import { getImportPath } from "./transfer-paths";

export const DISCARD_FORM_ID = "discard-import";

/** Submits the page's form with the id `DISCARD_FORM_ID`. */
export function DiscardButton(): ReactNode {
  return (
    <Button variant="danger" form={DISCARD_FORM_ID}>
      {useMessages(COMMON_MESSAGES).cancel}
    </Button>
  );
}

export function InvalidRowsLink({ importId }: { importId: number }): ReactNode {
  return (
    <ButtonLink href={getImportPath(importId, "invalid-rows")} icon={mdiTrayArrowDown}>
      {useMessages(IMPORT_MESSAGES).downloadInvalidRows}
    </ButtonLink>
  );
}
