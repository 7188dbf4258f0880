import { LaunchErrorScreen, RouteErrorScreen } from "@/src/features/shell/error-screens";

export { RootLayout as default } from "@/src/features/shell/root-layout";
export { LaunchErrorScreen as ErrorBoundary };

// `anchor` puts the tabs below a screen that a link opens, so that Back stays in the app.
export const unstable_settings = { anchor: "(tabs)", screenErrorBoundary: RouteErrorScreen };
