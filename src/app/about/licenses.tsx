export { LicensesScreen as default } from "@/src/features/about/licenses-screen";
