import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/src/lib/components/card";
import { ListRow } from "@/src/lib/components/list-row";
import { SectionHeader } from "@/src/lib/components/section-header";
import { type Draft, getDraftKey } from "./form/draft-store";
import { openContributionForm } from "./open-contribution-form";
import { describeTitle } from "./submissions/describe-submission";

export function DraftList({ drafts }: { drafts: Draft[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("contribute.draft.section")} />
      <RowGroup>
        {drafts.map(({ parameters, values }) => (
          <ListRow
            key={getDraftKey(parameters)}
            {...describeTitle(values, t)}
            hasChevron
            subtitle={t(`contribute.kind.${values.kind}`)}
            onPress={() => openContributionForm(parameters)}
          />
        ))}
      </RowGroup>
    </>
  );
}
