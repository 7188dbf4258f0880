import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { advanceTime, pressControl, renderApp, setAppState } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";
import { createNote, seedUserDatabase } from "@/dev/testing/test-personal-data";
import { getNote } from "./note-queries";

const NOTES_URL = "/saved?list=notes";
const content = {
  entries: [createEntry("dewe", "köy", { excludeFromGames: true })],
  guide: [
    { id: "nouns", parentId: null, order: 0, title: "Adlar", body: "" },
    { id: "ezafe", parentId: "nouns", order: 0, title: "İzafe", body: "Metin." },
  ],
};

async function renderNotes(notes, url = "/entry/dewe") {
  const device = createTestDevice(content);
  await seedUserDatabase(device, { notes });
  const { userDatabase } = await renderApp(device, url);
  await advanceTime(100);
  return userDatabase;
}

async function typeNote(text) {
  fireEvent.changeText(await screen.findByLabelText("My note"), text);
}

function getStoredNote(database) {
  return getNote(database, { type: "entry", id: "dewe" });
}

describe("the editor", () => {
  test("saves when typing pauses", async () => {
    const database = await renderNotes([]);

    await typeNote("dedemin köyü");
    await screen.findByText("Note saved");

    expect(await getStoredNote(database)).toMatchObject({ text: "dedemin köyü" });
  });

  test("saves on Back before the pause has elapsed", async () => {
    const database = await renderNotes([]);

    await typeNote("yarım");
    await pressControl("Back");

    expect(await getStoredNote(database)).toMatchObject({ text: "yarım" });
  });

  test("saves at once when the app goes to the background", async () => {
    const database = await renderNotes([]);

    await typeNote("yarım");
    await setAppState("background");

    expect(await getStoredNote(database)).toMatchObject({ text: "yarım" });
  });

  test("keeps text that is typed during a slow save", async () => {
    const database = await renderNotes([]);
    await typeNote("bir");
    jest.spyOn(database, "runAsync").mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 200)));
    await advanceTime(600);

    await typeNote("bir iki");
    await advanceTime(200);

    expect(screen.getByLabelText("My note")).toHaveDisplayValue("bir iki");
  });

  test("deletes a note whose text is blank", async () => {
    const database = await renderNotes([createNote("dewe", "eski")]);

    await typeNote(" \n");
    await advanceTime(500);

    expect(await getStoredNote(database)).toBeNull();
  });

  test("stops accepting text at 2,000 characters", async () => {
    await renderNotes([createNote("dewe", "a".repeat(1999))]);

    await userEvent.type(await screen.findByLabelText("My note"), "bc");

    expect(await screen.findByText("2,000 / 2,000 · Note saved")).toBeOnTheScreen();
  });

  test("does not truncate a merged note of over 2,000 characters", async () => {
    await renderNotes([createNote("dewe", "a".repeat(3000))]);

    expect(await screen.findByLabelText("My note")).toHaveProp("maxLength", 3000);
  });
});

describe("after a failed save", () => {
  let database;

  beforeEach(async () => {
    database = await renderNotes([]);
    await typeNote("kaybolmasın");
    jest.spyOn(database, "runAsync").mockRejectedValue(new Error("database or disk is full"));
    await advanceTime(500);
  });

  test("shows the failure with the text still in the field", () => {
    expect(screen.getByRole("alert")).toHaveTextContent(/could not be saved/);
    expect(screen.getByLabelText("My note")).toHaveDisplayValue("kaybolmasın");
  });

  test("saves on Retry", async () => {
    database.runAsync.mockRestore();

    await pressControl("Retry");

    expect(await getStoredNote(database)).toMatchObject({ text: "kaybolmasın" });
  });

  test("offers the retry on the previous screen after Back", async () => {
    await pressControl("Back");
    await screen.findByText("Your note on “dewe” was not saved");
    database.runAsync.mockRestore();

    await pressControl("Retry");

    expect(await getStoredNote(database)).toMatchObject({ text: "kaybolmasın" });
  });

  test("shows the unsaved text when the entry is opened again", async () => {
    await pressControl("Back");

    await pressControl("dewe");

    expect(await screen.findByDisplayValue("kaybolmasın")).toBeOnTheScreen();
  });
});

describe("the list", () => {
  test("shows the notes of entries and guide sections under their current titles", async () => {
    await renderNotes(
      [
        createNote("dew", "birinci", { id: "dewe" }),
        createNote("Tamlama", "ikinci", { type: "guideSection", id: "ezafe" }),
      ],
      NOTES_URL,
    );

    expect(await screen.findByRole("button", { name: "birinci" })).toHaveTextContent(/dewe.*köy/);
    expect(screen.getByRole("button", { name: "ikinci" })).toHaveTextContent(/İzafe.*Spelling guide/);
  });

  test("opens the guide section of a note", async () => {
    await renderNotes([createNote("İzafe", "kural", { type: "guideSection", id: "ezafe" })], NOTES_URL);

    await pressControl("kural");

    expect(await screen.findByText("Metin.")).toBeOnTheScreen();
  });

  test.each([
    ["entry", "Entry removed"],
    ["guideSection", "Section removed"],
  ])("keeps a note whose %s is gone", async (type, expectedLabel) => {
    await renderNotes([createNote("eski", "kalan not", { type })], NOTES_URL);

    expect(await screen.findByRole("button", { name: expectedLabel })).toHaveTextContent(/eski.*kalan not/);
  });

  test("shows the new text after an edit", async () => {
    await renderNotes([createNote("dewe", "eski")], NOTES_URL);

    await pressControl("Edit the note on dewe");
    await typeNote("yeni");
    await pressControl("Done");

    expect(await screen.findByText("yeni")).toBeOnTheScreen();
  });

  test("restores a deleted note on Undo", async () => {
    await renderNotes([createNote("dewe", "dedemin köyü")], NOTES_URL);
    await pressControl("Delete the note on dewe");
    await screen.findByText("No notes yet");

    await pressControl("Undo");

    expect(await screen.findByText("dedemin köyü")).toBeOnTheScreen();
  });
});

test.each(["/note/entry/unknown", "/note/other/dewe"])("shows Page not found for the link %s", async (url) => {
  await renderNotes([createNote("dewe", "not")], url);

  expect(await screen.findByText("Page not found")).toBeOnTheScreen();
});
