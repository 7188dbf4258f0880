import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";
import { connectContributionServer } from "@/dev/testing/fake-contribution-server";
import { advanceTime, pressControl, renderApp, restartApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";
import { enqueueSubmission, openTestQueue } from "@/dev/testing/test-queue";

let device;
let server;

beforeEach(() => {
  device = createTestDevice({ entries: [createEntry("dewe", "köy", { id: "17" })] });
  server = connectContributionServer(device);
});

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

async function submitForm() {
  await pressControl("Send");
  await advanceTime(100);
}

async function typeQuery(text) {
  fireEvent.changeText(await screen.findByRole("searchbox"), text);
  await advanceTime(150);
}

async function reachDailyLimit() {
  const queue = await openTestQueue(device);
  await Promise.all(Array.from({ length: 20 }, () => enqueueSubmission(queue)));
}

test("sends a new word with its fields", async () => {
  await renderApp(device, "/contribute");
  await pressControl("New word");

  await fillField("Zazaki word", " pird ");
  await fillField(/Turkish meaning/, "köprü");
  await submitForm();

  expect(server.uploads).toMatchObject([{ kind: "new_word", headword: "pird", turkish: "köprü", example: null }]);
});

test("sends a contact message with its subject", async () => {
  await renderApp(device, "/contribution/contact");

  await fillField(/Subject/, "Games");
  await fillField("Your message", "More games, please");
  await submitForm();

  expect(server.uploads).toMatchObject([{ kind: "contact", subject: "Games", message: "More games, please" }]);
});

test("reports a word from the Turkish search direction as Turkish", async () => {
  await AsyncStorage.setItem("direction", "tr_zza");
  await renderApp(device);
  await typeQuery("bilgisayar");

  await pressControl("Report missing word");
  await submitForm();

  expect(server.uploads).toMatchObject([{ kind: "missing", headword: "bilgisayar", headwordLanguage: "tr" }]);
});

test("sends a correction for the entry that it was opened from", async () => {
  await renderApp(device, "/entry/17");
  await pressControl("Suggest correction");

  await fillField("What should change?", "The gender is missing");
  await submitForm();

  expect(server.uploads).toMatchObject([{ kind: "correction", entryId: "17", headword: "dewe" }]);
});

test("sends a correction for an entry that the user searches for", async () => {
  await renderApp(device, "/contribution/correction");
  await typeQuery("dew");

  await pressControl("dewe");
  await fillField(/Correct meaning/, "köy, mezra");
  await submitForm();

  expect(server.uploads).toMatchObject([{ kind: "correction", entryId: "17", turkish: "köy, mezra" }]);
});

test("offers the Turkish direction when a Turkish word is typed into the entry search", async () => {
  await renderApp(device, "/contribution/correction");
  await typeQuery("köy");

  await pressControl(/1 result/);

  expect(await screen.findByRole("button", { name: "dewe" })).toBeOnTheScreen();
});

test("asks for an entry when a link names an unknown one", async () => {
  await renderApp(device, "/contribution/pronunciation?entryId=unknown");

  expect(await screen.findByText("Which word will you say?")).toBeOnTheScreen();
});

test("shows Page not found for an unknown kind", async () => {
  await renderApp(device, "/contribution/poem");

  expect(await screen.findByText("Page not found")).toBeOnTheScreen();
});

test.each([
  ["blank", "   ", "Fill in this field."],
  ["61-letter", "a".repeat(61), "Use at most 60 characters."],
  ["NUL-containing", "de\0we", /hidden character/],
])("refuses a %s headword with an inline error", async (_description, headword, expectedError) => {
  await renderApp(device, "/contribution/new_word");

  await fillField("Zazaki word", headword);
  await submitForm();

  expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
  expect(server.uploads).toEqual([]);
});

test("clears the error of an empty correction once it has a meaning", async () => {
  await renderApp(device, "/contribution/correction?entryId=17");
  await submitForm();
  expect(screen.getByRole("alert")).toBeOnTheScreen();

  await fillField(/Correct meaning/, "mezra");

  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});

test("counts the characters of a field", async () => {
  await renderApp(device, "/contribution/contact");

  await fillField("Your message", "Merhaba");

  expect(screen.getByText("7 / 1,000")).toBeOnTheScreen();
});

test("inserts a special letter into the focused field", async () => {
  await renderApp(device, "/contribution/new_word");
  await fillField(/Example sentence/, "d");

  fireEvent(screen.getByLabelText(/Example sentence/), "focus");
  await pressControl("Insert ê");

  expect(screen.getByLabelText(/Example sentence/)).toHaveDisplayValue("dê");
});

test("turns off keyboard corrections in a Zazaki field", async () => {
  await renderApp(device, "/contribution/new_word");

  expect((await screen.findByLabelText("Zazaki word")).props).toMatchObject({
    autoCorrect: false,
    autoCapitalize: "none",
  });
});

test("queues one submission when Send is pressed twice", async () => {
  await renderApp(device, "/contribution/missing?headword=pird");
  const sendButton = await screen.findByRole("button", { name: "Send" });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);
  await advanceTime(100);

  expect(server.uploads).toHaveLength(1);
});

test("can send the form again after storing it has failed", async () => {
  const runtime = await renderApp(device, "/contribution/new_word");
  await fillField("Zazaki word", "pird");
  jest.spyOn(runtime.userDatabase, "runTransaction").mockRejectedValueOnce(new Error("database or disk is full"));
  await submitForm();
  expect(screen.getByText(/That did not work/)).toBeOnTheScreen();

  await submitForm();

  expect(server.uploads).toMatchObject([{ headword: "pird" }]);
});

test("keeps typed text as a draft after Back", async () => {
  await renderApp(device, "/contribute");
  await pressControl("New word");
  await fillField("Zazaki word", "pird");

  await pressControl("Back");
  await pressControl("pird");

  expect(await screen.findByLabelText("Zazaki word")).toHaveDisplayValue("pird");
});

test("keeps typed text when the app is terminated right after a keystroke", async () => {
  await renderApp(device, "/contribution/contact");
  await fillField("Your message", "Merhaba");

  await restartApp(device, "/contribution/contact");

  expect(await screen.findByLabelText("Your message")).toHaveDisplayValue("Merhaba");
});

test("keeps the draft of one missing word apart from another", async () => {
  await renderApp(device, "/contribution/missing?headword=pird");
  await fillField(/Comment/, "In a song");

  await restartApp(device, "/contribution/missing?headword=sare");

  expect(await screen.findByLabelText(/Comment/)).toHaveDisplayValue("");
});

test.each([
  ["Discard", ""],
  ["Keep editing", "pird"],
])("after %s in the discard confirmation, the draft holds %p", async (choice, expectedText) => {
  await renderApp(device, "/contribution/new_word");
  await fillField("Zazaki word", "pird");

  await pressControl("Discard draft");
  await pressControl(choice);
  await restartApp(device, "/contribution/new_word");

  expect(await screen.findByLabelText("Zazaki word")).toHaveDisplayValue(expectedText);
});

test("leaves no draft after sending", async () => {
  await renderApp(device, "/contribution/new_word");
  await fillField("Zazaki word", "pird");
  await submitForm();

  await restartApp(device, "/contribution/new_word");

  expect(await screen.findByLabelText("Zazaki word")).toHaveDisplayValue("");
});

test("explains the daily limit in place of the form", async () => {
  await reachDailyLimit();

  await renderApp(device, "/contribution/new_word");

  expect(await screen.findByText(/You can send 20 contributions a day/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Zazaki word")).not.toBeOnTheScreen();
});

test("shows the form again 24 hours after the limit was reached", async () => {
  await reachDailyLimit();
  jest.setSystemTime(addHours(new Date(), 24));

  await renderApp(device, "/contribution/new_word");

  expect(await screen.findByLabelText("Zazaki word")).toBeOnTheScreen();
});
