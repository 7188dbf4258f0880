import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { runBackgroundWork } from "./features/shell/run-background-work";
import { logError } from "./lib/log";
import { type Services, ServicesContext } from "./lib/services/services";

/** Starts the app with the `services` of an entry point. */
export function registerApp(services: Services): void {
  preventAutoHideAsync().catch(logError);
  services.backgroundTask.registerTask(() => runBackgroundWork(services)).catch(logError);

  const routes = require.context("./app");
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
