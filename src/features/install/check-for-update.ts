import { differenceInHours } from "date-fns/differenceInHours";
import { checkOnline } from "@/src/lib/network";
import type { Runtime } from "@/src/lib/runtime";
import { readLastCheck, refreshManifest } from "./latest-manifest";

const CHECK_INTERVAL_HOURS = 24;

/** Refreshes the stored manifest when the device is online and no check has succeeded for 24 hours. */
export async function checkForUpdateIfDue(runtime: Runtime): Promise<void> {
  const lastCheck = await readLastCheck(runtime.services.files);
  if ((lastCheck === null || isCheckDue(lastCheck.checkedAt)) && (await checkOnline())) {
    await refreshManifest(runtime);
  }
}

function isCheckDue(checkedAt: string): boolean {
  // `checkedAt` is in the future when the clock was wrong at the last check.
  return Math.abs(differenceInHours(new Date(), checkedAt)) >= CHECK_INTERVAL_HOURS;
}
