import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ContributionFields } from "@/core/api/contribution";
import { createSubmission } from "@/src/features/contribute/queue/submission-actions";
import { startContributionSync } from "@/src/features/contribute/sync-contributions";
import { invalidateContributionQueries } from "@/src/features/contribute/use-contribution-query";
import { navigateBack } from "@/src/lib/components/header";
import { useIsOnline } from "@/src/lib/network";
import { useRuntime } from "@/src/lib/runtime";
import { showFailure, showSnackbar } from "@/src/lib/snackbar-store";
import { deleteDraft, saveDraft, submitDraft } from "./draft-store";
import { type FormParameters, formSchema, type FormValues, hasUserInput } from "./form-values";

export type ContributionFormState = UseFormReturn<FormValues, unknown, ContributionFields>;

export interface FormOptions {
  parameters: FormParameters;
  initialValues: FormValues;
  draftValues: FormValues | undefined;
}

interface ContributionForm {
  form: ContributionFormState;
  isSubmitting: boolean;
  submitForm: () => void;
  discardForm: () => void;
}

/** Stores every change as a draft, so that neither Back nor termination of the app loses input. */
export function useContributionForm({ parameters, initialValues, draftValues }: FormOptions): ContributionForm {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { userDatabase, queryClient } = runtime;
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: draftValues ?? initialValues,
    mode: "onChange",
  });
  // The form still receives taps and keystrokes while it is being stored and closed.
  const isClosingRef = useRef(false);

  const storeDraft = useEffectEvent(async (values: FormValues) => {
    if (isClosingRef.current) {
      return;
    }
    if (hasUserInput(values, initialValues)) {
      await saveDraft(userDatabase, { parameters, values });
    } else {
      await deleteDraft(userDatabase, parameters);
    }
    invalidateContributionQueries(queryClient, "drafts");
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => void storeDraft(values).catch(showFailure),
      }),
    [form],
  );

  const enqueueing = useMutation({
    mutationFn(fields: ContributionFields) {
      const recordingPath = form.getValues("recording")?.path ?? null;
      const submission = createSubmission({ id: randomUUID(), fields, recordingPath }, new Date());
      return submitDraft(userDatabase, parameters, submission);
    },
    onSuccess() {
      invalidateContributionQueries(queryClient);
      startContributionSync(runtime);
      showSnackbar({ message: isOnline ? t("contribute.submitted") : t("contribute.submittedOffline") });
      navigateBack();
    },
    onError() {
      isClosingRef.current = false;
    },
  });

  function enqueueOnce(fields: ContributionFields): void {
    if (!isClosingRef.current) {
      isClosingRef.current = true;
      enqueueing.mutate(fields);
    }
  }

  return {
    form,
    isSubmitting: enqueueing.isPending || enqueueing.isSuccess,
    submitForm: () => void form.handleSubmit(enqueueOnce)(),
    discardForm() {
      form.reset(initialValues);
      navigateBack();
    },
  };
}
