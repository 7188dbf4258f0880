import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/lib/components/app-text";
import { Banner } from "@/src/lib/components/banner";
import { StackHeader } from "@/src/lib/components/header";
import { ScrollScreen } from "@/src/lib/components/screen";
import { SectionHeader } from "@/src/lib/components/section-header";

const TOPICS = ["device", "downloads", "contributions", "deletion", "permissions", "backups"] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen background="surface" header={<StackHeader title={t("about.privacy.title")} />}>
      <Banner icon="shield-check-outline" message={t("about.privacy.summary")} />
      {TOPICS.map((topic) => (
        <Fragment key={topic}>
          <SectionHeader title={t(`about.privacy.${topic}.title`)} />
          <AppText selectable>{t(`about.privacy.${topic}.text`)}</AppText>
        </Fragment>
      ))}
    </ScrollScreen>
  );
}
