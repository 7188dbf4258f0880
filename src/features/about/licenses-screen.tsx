import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import catalog from "@/assets/licenses.json";
import { AppText } from "@/src/lib/components/app-text";
import { StackHeader } from "@/src/lib/components/header";
import { ListRow } from "@/src/lib/components/list-row";
import { Screen } from "@/src/lib/components/screen";
import { Separator } from "@/src/lib/components/separator";
import { Sheet } from "@/src/lib/components/sheet";

type LicensedPackage = (typeof catalog.packages)[number];

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage | null>(null);
  return (
    <Screen background="surface" header={<StackHeader title={t("about.licenses.title")} />}>
      <FlatList
        data={catalog.packages}
        keyExtractor={({ name }) => name}
        ItemSeparatorComponent={Separator}
        renderItem={({ item }) => (
          <ListRow hasChevron title={item.name} subtitle={item.license} onPress={() => setSelectedPackage(item)} />
        )}
      />
      {selectedPackage !== null && (
        <Sheet title={selectedPackage.name} onClose={() => setSelectedPackage(null)}>
          <LicenseText {...selectedPackage} />
        </Sheet>
      )}
    </Screen>
  );
}

function LicenseText({ license, paragraphIndexes }: LicensedPackage): ReactNode {
  const { t } = useTranslation();
  const text = paragraphIndexes.map((index) => catalog.paragraphs[index]).join("\n\n");
  return <AppText variant="secondary">{text === "" ? t("about.licenses.noText", { license }) : text}</AppText>;
}
