import { useTranslation } from "react-i18next";
import { getQueueContext } from "@/src/features/contribute/get-queue-context";
import type { Submission } from "@/src/features/contribute/queue/submission";
import {
  removeUnsentSubmission,
  restoreSubmission,
  retrySubmission,
} from "@/src/features/contribute/queue/submission-actions";
import { startContributionSync } from "@/src/features/contribute/sync-contributions";
import type { Action } from "@/src/lib/components/button";
import { useRuntime } from "@/src/lib/runtime";
import { showFailure, showSnackbar } from "@/src/lib/snackbar-store";

export function useSubmissionActions(submission: Submission): { retryUpload: () => void; removeWithUndo: () => void } {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const context = getQueueContext(runtime);

  function reportRemoval(isRemoved: boolean): void {
    const action: Action = {
      label: t("common.undo"),
      onPress: () => void restoreSubmission(context, submission).catch(showFailure),
    };
    showSnackbar(
      isRemoved ? { message: t("submissions.removed"), action } : { message: t("submissions.alreadySending") },
    );
  }

  return {
    retryUpload() {
      retrySubmission(context, submission.id).then(() => startContributionSync(runtime), showFailure);
    },
    removeWithUndo() {
      removeUnsentSubmission(context, submission.id).then(reportRemoval, showFailure);
    },
  };
}
