import { router } from "expo-router";
import type { FormParameters } from "./form/form-values";

export function openContributionForm(parameters: FormParameters): void {
  router.push({ pathname: "/contribution/[kind]", params: parameters });
}
