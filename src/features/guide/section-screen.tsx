import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { getGuidePage } from "@/core/guide/guide-queries";
import { StackHeader } from "@/src/lib/components/header";
import { Screen } from "@/src/lib/components/screen";
import { usePackQuery } from "@/src/lib/hooks/use-pack";
import { RemovedSectionScreen } from "./removed-section-screen";
import { SectionPage } from "./section-page";

const matchSchema = z.object({ blockIndex: z.coerce.number(), query: z.string().max(200) });

export function SectionScreen(): ReactNode {
  const parameters = useLocalSearchParams();
  const sectionId = String(parameters.sectionId);
  const page = usePackQuery(["guidePage", sectionId], (pack) => getGuidePage(pack, sectionId));

  if (page === undefined) {
    return <Screen background="surface" header={<StackHeader />} />;
  }
  if (page === null) {
    return <RemovedSectionScreen sectionId={sectionId} />;
  }
  return <SectionPage key={sectionId} page={page} match={matchSchema.safeParse(parameters).data} />;
}
