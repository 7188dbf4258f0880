import { fireEvent, screen } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { subMinutes } from "date-fns/subMinutes";
import { FlatList } from "react-native";
import { advanceTime, pressControl, renderApp, restartApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";
import { createFavorite, createNote, seedUserDatabase } from "@/dev/testing/test-personal-data";
import { publishRelease } from "@/dev/testing/test-release";

const entries = [createEntry("dewe", "köy"), createEntry("pird", "köprü"), createEntry("verg", "kurt")];

async function renderFavorites(headwords, url = "/saved") {
  const device = createTestDevice({ entries });
  const favorites = headwords.map((headword, index) => createFavorite(headword, subDays(new Date(), index)));
  await seedUserDatabase(device, { favorites });
  return renderApp(device, url);
}

async function findTexts(pattern) {
  await advanceTime(100);
  return screen.getAllByText(pattern).map((element) => element.props.children);
}

test("keeps a starred entry after a restart", async () => {
  const device = createTestDevice({ entries });
  await renderApp(device, "/entry/dewe");

  await pressControl("Add to favorites");
  await restartApp(device, "/saved");

  expect(await screen.findByText("köy")).toBeOnTheScreen();
});

test("updates the list after a favorite is unstarred on its page", async () => {
  await renderFavorites(["dewe"]);
  await pressControl("dewe");

  await pressControl("Remove from favorites");
  await pressControl("Back");

  expect(await screen.findByRole("heading", { name: "No favorites yet" })).toBeOnTheScreen();
});

test("reports a star that could not be stored", async () => {
  const { userDatabase } = await renderFavorites([], "/entry/dewe");
  await advanceTime(100);
  jest.spyOn(userDatabase, "runAsync").mockRejectedValue(new Error("database or disk is full"));

  await pressControl("Add to favorites");

  expect(await screen.findByRole("alert")).toHaveTextContent(/That did not work/);
});

test("groups favorites into today and earlier, the newest first", async () => {
  await renderFavorites(["pird", "verg", "dewe"]);

  expect(await findTexts(/^(Today|Earlier|dewe|pird|verg)$/)).toEqual(["Today", "pird", "Earlier", "verg", "dewe"]);
});

test("removes a favorite with the button behind its row", async () => {
  await renderFavorites(["dewe", "pird"]);

  await pressControl("Remove pird");

  expect(await findTexts(/^(dewe|pird)$/)).toEqual(["dewe"]);
});

test("removes a favorite through the accessibility action", async () => {
  await renderFavorites(["dewe"]);

  fireEvent(await screen.findByRole("button", { name: "dewe" }), "accessibilityAction", {
    nativeEvent: { actionName: "remove" },
  });

  expect(await screen.findByText("No favorites yet")).toBeOnTheScreen();
});

test("returns a removed favorite to its position on Undo", async () => {
  await renderFavorites(["dewe", "pird", "verg"]);
  await pressControl("Remove pird");

  await pressControl("Undo");

  expect(await findTexts(/^(dewe|pird|verg)$/)).toEqual(["dewe", "pird", "verg"]);
});

test("loads 10,000 favorites one page at a time, up to the last one", async () => {
  const device = createTestDevice({ entries });
  const favorites = Array.from({ length: 10_000 }, (_, index) =>
    createFavorite(`word${index}`, subMinutes(new Date(), index)),
  );
  await seedUserDatabase(device, { favorites });
  await renderApp(device, "/saved");
  await screen.findByText("word0");
  const list = screen.UNSAFE_getByType(FlatList);
  expect(list.props.data).toHaveLength(100);

  for (let pageCount = 1; pageCount < 100; pageCount += 1) {
    fireEvent(list, "endReached");
    await advanceTime(1);
  }

  expect(list.props.data.map(({ headword }) => headword)).toEqual(favorites.map(({ headword }) => headword));
});

test("shows Page not found for a link to an entry that the user never saved", async () => {
  await renderFavorites([], "/entry/unknown");

  expect(await screen.findByRole("heading", { name: "Page not found" })).toBeOnTheScreen();
});

describe("after an update that corrects one favorite and deletes another", () => {
  beforeEach(async () => {
    const device = createTestDevice({ entries });
    await seedUserDatabase(device, {
      favorites: [createFavorite("dewe"), createFavorite("pird")],
      notes: [createNote("pird", "taş köprü")],
    });
    publishRelease(device, {
      version: 2,
      entries: [createEntry("dew", "köy", { id: "dewe" }), createEntry("pirde", "geçit")],
    });
    await renderApp(device, "/saved");
    await screen.findByText("dewe");
    await pressControl("Dictionary", "tab");
    await pressControl("Update");
    await pressControl("Saved", "tab");
  });

  test("lists the corrected headword", async () => {
    expect(await screen.findByRole("button", { name: "dew" })).toHaveTextContent(/köy/);
  });

  test("marks the deleted entry as removed", async () => {
    expect(await screen.findByRole("button", { name: "Entry removed" })).toHaveTextContent(/pird/);
  });

  test("shows the headword and note on the page of the deleted entry", async () => {
    await pressControl("Entry removed");

    expect(await screen.findByRole("heading", { name: "pird" })).toBeOnTheScreen();
    expect(await screen.findByDisplayValue("taş köprü")).toBeOnTheScreen();
  });

  test("searches for words similar to the deleted entry", async () => {
    await pressControl("Entry removed");

    await pressControl("Search for similar words");

    expect(await screen.findByRole("searchbox")).toHaveDisplayValue("pird");
  });
});
