export { SectionScreen as default } from "@/src/features/guide/section-screen";
