import { createBackOfficeClient, createTestServer, setUpTestServer } from "@/dev/testing/test-server";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { claimJob } from "@/server/jobs/job-store";

const context = setUpTestServer();

test("shows the progress of a publish that another server runs", async () => {
  await claimJob(context.database, "publish");

  const response = await context.getPage(ADMIN_PATHS.releases);

  expect(response.body).toContain("Yeni sürüm hazırlanıyor");
  expect(response.headers.refresh).toBeDefined();
});

test("starts no second publish while one is running", async () => {
  await claimJob(context.database, "publish");

  const { cookies } = await context.postForm(ADMIN_PATHS.releases);

  expect(cookies[0].value).toContain("Şu anda başka bir yayımlama sürüyor.");
});

test("reports a publish as interrupted when its server shuts down", async () => {
  const otherServer = createTestServer(context);
  const client = await createBackOfficeClient(otherServer, context.cookies.session);
  await client.postForm(ADMIN_PATHS.releases);

  await otherServer.close();

  expect((await context.getPage(ADMIN_PATHS.releases)).body).toContain("Yayımlama yarıda kesildi.");
});
