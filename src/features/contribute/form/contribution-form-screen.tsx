import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DAILY_CONTRIBUTION_LIMIT } from "@/core/api/contribution";
import type { Entry } from "@/core/lexicon/entry";
import { getEntry } from "@/core/pack/entry-queries";
import { formatUpcomingTime } from "@/src/features/contribute/format-upcoming-time";
import { findLimitExpiry } from "@/src/features/contribute/queue/submission-store";
import { NotFoundScreen } from "@/src/features/shell/not-found-screen";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { navigateBack, StackHeader } from "@/src/lib/components/header";
import { Screen } from "@/src/lib/components/screen";
import { readPack } from "@/src/lib/data/pack-store";
import { type Runtime, useRuntime } from "@/src/lib/runtime";
import { ContributionForm } from "./contribution-form";
import { type Draft, findDraft, getDraftKey } from "./draft-store";
import { EntryPicker } from "./entry-picker";
import { createInitialValues, type FormParameters, formParametersSchema, requiresEntry } from "./form-values";

interface FormPrerequisites {
  entry: Entry | null;
  draft: Draft | null;
  limitExpiry: Date | null;
}

export function ContributionFormScreen(): ReactNode {
  const { data: parameters } = formParametersSchema.safeParse(useLocalSearchParams());
  return parameters === undefined ? (
    <NotFoundScreen />
  ) : (
    <FormLoader key={getDraftKey(parameters)} parameters={parameters} />
  );
}

function FormLoader({ parameters }: { parameters: FormParameters }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { kind } = parameters;
  const { data: prerequisites } = useQuery({
    queryKey: ["contributionForm", parameters],
    queryFn: () => loadPrerequisites(runtime, parameters),
    // Loading again after a dictionary update could replace a form that is being filled in.
    staleTime: "static",
  });

  const header = <StackHeader title={t(`contribute.formTitle.${kind}`)} />;
  if (prerequisites === undefined) {
    return <Screen header={header} />;
  }
  const { entry, draft, limitExpiry } = prerequisites;
  if (limitExpiry !== null) {
    const message = t("contribute.limit.message", {
      limit: DAILY_CONTRIBUTION_LIMIT,
      time: formatUpcomingTime(limitExpiry),
    });
    return (
      <Screen header={header}>
        <EmptyState icon="hand-heart" title={t("contribute.limit.title")} message={message}>
          <Button variant="tonal" label={t("common.close")} onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }
  if (requiresEntry(kind) && entry === null && draft === null) {
    return <EntryPicker kind={kind} />;
  }
  const initialValues = createInitialValues(parameters, draft?.values.headword ?? entry?.headword ?? "");
  return (
    <ContributionForm parameters={parameters} entry={entry} initialValues={initialValues} draftValues={draft?.values} />
  );
}

async function loadPrerequisites(
  { packStore, userDatabase }: Runtime,
  parameters: FormParameters,
): Promise<FormPrerequisites> {
  const { entryId } = parameters;
  const [entry, draft, limitExpiry] = await Promise.all([
    entryId === undefined ? null : readPack(packStore, (pack) => getEntry(pack, entryId)),
    findDraft(userDatabase, parameters),
    findLimitExpiry(userDatabase, new Date()),
  ]);
  return { entry, draft, limitExpiry };
}
