import { fireEvent, screen } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";

const entries = [
  createEntry("dewe", "köy"),
  createEntry("çim", "göz", { tags: ["vücut"] }),
  createEntry("cor", "yukarı"),
];

test("lists the letters in Zazaki alphabet order", async () => {
  await renderApp(createTestDevice({ entries }), "/browse");

  const letters = await screen.findAllByText(/^\p{L}$/u);

  expect(letters.map((letter) => letter.props.children)).toEqual(["c", "ç", "d"]);
});

test("lists only the entries of the pressed letter", async () => {
  await renderApp(createTestDevice({ entries }), "/browse");

  await pressControl("ç, 1 word");

  expect(await screen.findByRole("button", { name: "çim" })).toBeOnTheScreen();
  expect(screen.queryByText("cor")).not.toBeOnTheScreen();
});

test("lists the entries of the pressed topic", async () => {
  await renderApp(createTestDevice({ entries }), "/browse");

  await pressControl("Topics", "tab");
  await pressControl("vücut");

  expect(await screen.findByRole("button", { name: "çim" })).toBeOnTheScreen();
});

test("explains a pack without topics", async () => {
  await renderApp(createTestDevice({ entries: [createEntry("dewe", "köy")] }), "/browse");

  await pressControl("Topics", "tab");

  expect(await screen.findByText("No topics")).toBeOnTheScreen();
});

test("loads the next page at the end of the list", async () => {
  const manyEntries = Array.from({ length: 100 }, (_, index) => createEntry(`a${100 + index}`, "örnek"));
  await renderApp(createTestDevice({ entries: manyEntries }), "/browse/words?kind=letter&name=a");

  fireEvent(await screen.findByText("a100"), "endReached");
  await advanceTime(100);

  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(100);
});
