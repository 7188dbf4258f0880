import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { GuidePage, GuideSectionSummary } from "@/core/guide/guide-queries";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { Separator } from "@/src/lib/components/separator";
import { Touchable } from "@/src/lib/components/touchable";
import { getSectionHref } from "./section-href";

export function SectionPager({ page }: { page: GuidePage }): ReactNode {
  return (
    <>
      <Separator />
      <View style={styles.pager}>
        <SectionLink direction="previous" section={page.previousSection} />
        <SectionLink direction="next" section={page.nextSection} />
      </View>
    </>
  );
}

interface SectionLinkProps {
  direction: "previous" | "next";
  section: GuideSectionSummary | null;
}

function SectionLink({ direction, section }: SectionLinkProps): ReactNode {
  const { t } = useTranslation();
  if (section === null) {
    return <View style={styles.link} />;
  }
  const isNext = direction === "next";
  return (
    <Touchable
      aria-label={t(`guide.${direction}`, { title: section.title })}
      onPress={() => router.replace(getSectionHref(section.id))}
      style={[styles.link, isNext && styles.nextLink]}
    >
      <Icon name={isNext ? "chevron-right" : "chevron-left"} color="accent" />
      <AppText
        variant="label"
        color="accent"
        align={isNext ? "right" : undefined}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {section.title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: "row" },
  link: { flex: 1, minHeight: 56, flexDirection: "row", alignItems: "center", gap: 2, padding: 8 },
  nextLink: { flexDirection: "row-reverse" },
  title: { flex: 1 },
});
