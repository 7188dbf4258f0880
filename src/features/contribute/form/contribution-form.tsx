import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Entry } from "@/core/lexicon/entry";
import { RecorderPanel } from "@/src/features/contribute/recorder/recorder-panel";
import { useRecorder } from "@/src/features/contribute/recorder/use-recorder";
import { AppText } from "@/src/lib/components/app-text";
import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { StackHeader } from "@/src/lib/components/header";
import { FooterBar, ScrollScreen } from "@/src/lib/components/screen";
import { SectionHeader } from "@/src/lib/components/section-header";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { SpecialLetterRow } from "@/src/lib/components/special-letter-row";
import { useIsOnline } from "@/src/lib/network";
import { DiscardButton } from "./discard-button";
import { EntryCard } from "./entry-card";
import { hasUserInput, HEADWORD_LANGUAGES, requiresEntry } from "./form-values";
import { TextFields } from "./text-fields";
import { type FormOptions, useContributionForm } from "./use-contribution-form";
import { useFormInputs } from "./use-form-inputs";

export function ContributionForm({ entry, ...options }: FormOptions & { entry: Entry | null }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form, isSubmitting, submitForm, discardForm } = useContributionForm(options);
  const values = form.watch();
  const { kind, recording } = values;
  const { inputs, letterRowProps } = useFormInputs(form.control, values);
  const recorder = useRecorder((newRecording) => form.setValue("recording", newRecording));
  const isRecordingMissing = kind === "pronunciation" && recording === null && recorder.problem !== "permission_denied";

  const header = (
    <StackHeader title={t(`contribute.formTitle.${kind}`)}>
      {hasUserInput(values, options.initialValues) && <DiscardButton onDiscard={discardForm} />}
    </StackHeader>
  );
  const footer = (
    <FooterBar>
      {letterRowProps !== undefined && <SpecialLetterRow {...letterRowProps} />}
      <Button
        label={t("contribute.send")}
        isDisabled={isRecordingMissing || recorder.phase !== "idle"}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </FooterBar>
  );
  const recorderPanel = (
    <RecorderPanel
      recorder={recorder}
      recording={recording}
      deniedHint={kind === "pronunciation" ? t("recorder.describeInWriting") : t("recorder.sendWithout")}
      onDelete={() => form.setValue("recording", null)}
    />
  );
  // It opens the form for a new word, which can be sent without scrolling to its end.
  const notice = (
    <AppText variant="secondary" color="textMuted">
      {t(`contribute.notice.${kind}`)}
    </AppText>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      {!isOnline && <Banner tone="warning" icon="cloud-off-outline" message={t("contribute.offline")} />}
      {options.draftValues !== undefined && <Banner icon="history" message={t("contribute.draft.restored")} />}
      {requiresEntry(kind) && (
        <EntryCard headword={values.headword} entry={entry}>
          {kind === "pronunciation" && recorderPanel}
        </EntryCard>
      )}
      {kind === "missing" && (
        <SegmentedControl
          values={HEADWORD_LANGUAGES}
          selectedValue={values.headwordLanguage}
          getLabel={(language) => t(`contribute.headwordLanguage.${language}`)}
          onSelect={(language) => form.setValue("headwordLanguage", language)}
        />
      )}
      {kind === "new_word" && notice}
      <TextFields values={values} inputs={inputs} />
      {kind === "new_word" ? (
        <>
          <SectionHeader title={t("contribute.optionalRecording")} />
          <Card>{recorderPanel}</Card>
        </>
      ) : (
        notice
      )}
    </ScrollScreen>
  );
}
