export { ContributionFormScreen as default } from "@/src/features/contribute/form/contribution-form-screen";
