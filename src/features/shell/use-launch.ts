import { loadAsync } from "expo-font";
import { hide } from "expo-splash-screen";
import { use, useEffect, useState } from "react";
import { getRuntime, type Runtime } from "@/src/lib/runtime";
import { type Services, ServicesContext } from "@/src/lib/services/services";
import { FONT_SOURCES } from "@/src/lib/theme/typography";

type LaunchState = { status: "loading" } | { status: "ready"; runtime: Runtime } | { status: "failed"; error: unknown };

/** Opens storage and loads fonts behind the splash screen. Returns null until then, and throws if either fails. */
export function useLaunch(): Runtime | null {
  const services = use(ServicesContext);
  const [state, setState] = useState<LaunchState>({ status: "loading" });

  useEffect(() => {
    loadRuntimeAndFonts(services).then(
      (runtime) => setState({ status: "ready", runtime }),
      (error: unknown) => setState({ status: "failed", error }),
    );
  }, [services]);

  useEffect(() => {
    if (state.status === "ready") {
      hide();
    }
  }, [state.status]);

  if (state.status === "failed") {
    throw state.error;
  }
  return state.status === "ready" ? state.runtime : null;
}

async function loadRuntimeAndFonts(services: Services | null): Promise<Runtime> {
  if (services === null) {
    throw new Error("The routes were rendered outside ServicesContext");
  }
  const [runtime] = await Promise.all([getRuntime(services), loadAsync(FONT_SOURCES)]);
  return runtime;
}
