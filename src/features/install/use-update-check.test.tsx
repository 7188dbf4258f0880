import { renderHook } from "@testing-library/react-native";
import { advanceTime } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { publishRelease } from "@/dev/testing/test-release";
import { getRuntime, RuntimeContext } from "@/src/lib/runtime";
import { PACK_DOWNLOAD_DIRECTORY } from "./download/remote-files";
import { refreshManifest } from "./latest-manifest";
import { useUpdateCheck } from "./use-update-check";

async function mountHook(runtime) {
  renderHook(useUpdateCheck, {
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  await advanceTime(0);
}

test("keeps the range of a running download when the screens mount again in one process", async () => {
  const device = createTestDevice({});
  publishRelease(device, { version: 2 });
  const runtime = await getRuntime(device);
  await refreshManifest(runtime);
  await mountHook(runtime);
  const rangePath = `${PACK_DOWNLOAD_DIRECTORY}/range`;
  await device.files.writeBytes(rangePath, new Uint8Array(10));

  await mountHook(runtime);

  expect(await device.files.getFileSize(rangePath)).toBe(10);
});
