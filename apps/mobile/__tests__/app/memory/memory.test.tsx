import { screen } from "@testing-library/react-native";
import { eq } from "drizzle-orm";
import { deleteConversation } from "../../../db/conversations";
import { listMemoryNoteTexts } from "../../../db/memoryNotes";
import { TABLES } from "../../../db/tables";
import { saveMemoryNote } from "../../../services/memory/memoryNotes";
import { phone } from "../../support/fixtures";
import { enterText, pressControl, renderApp } from "../../support/renderApp";
import { createSampleAccount } from "../../support/sampleAccount";

const MESSAGE_TEXT = "Probably that I'm tired.";

let account;

beforeEach(async () => {
  account = await createSampleAccount();
  phone.networkMonitor.set(false);
});

function addNotes(count) {
  for (let index = 1; index <= count; index++) {
    saveMemoryNote(account, { text: `Note ${index}`, conversationId: null });
  }
}

async function openEditorForMessage() {
  const { messages } = TABLES;
  const message = account.db
    .select()
    .from(messages)
    .where(eq(messages.text, MESSAGE_TEXT))
    .get();
  await renderApp({ route: `/memory/edit?messageId=${message.id}` });
  return message;
}

async function saveNote(text) {
  await enterText("Note", text);
  await pressControl("Save");
}

it("lists a note that is added from Profile", async () => {
  await renderApp({ route: "/profile" });
  await pressControl("Companion memory");
  await pressControl("Add a note");

  await saveNote("  I work nights ");

  expect(
    await screen.findByRole("button", { name: "Edit: I work nights" }),
  ).toBeVisible();
});

it("saves the text of a message as a note", async () => {
  await openEditorForMessage();

  await pressControl("Save");

  expect(listMemoryNoteTexts(account.db)).toEqual([MESSAGE_TEXT]);
});

it("deletes only a conversation's own notes with it", async () => {
  addNotes(1);
  const message = await openEditorForMessage();
  await pressControl("Save");

  deleteConversation(account.db, phone.searchIndex, message.conversationId);

  expect(listMemoryNoteTexts(account.db)).toEqual(["Note 1"]);
});

it("replaces the text of an edited note", async () => {
  addNotes(1);
  await renderApp({ route: "/memory" });
  await pressControl("Edit: Note 1");

  await saveNote("I work days");

  expect(listMemoryNoteTexts(account.db)).toEqual(["I work days"]);
});

it("removes a note after confirmation", async () => {
  addNotes(1);
  await renderApp({ route: "/memory" });

  await pressControl("Forget: Note 1");
  await pressControl("Forget note");

  expect(await screen.findByText("Nothing is remembered unless you ask")).toBeVisible();
});

it("refuses a note of 201 characters", async () => {
  await renderApp({ route: "/memory/edit" });

  await saveNote("a".repeat(201));

  expect(screen.getByText("At most 200 characters")).toBeVisible();
});

it("keeps the text in the editor when the disk is full", async () => {
  await renderApp({ route: "/memory/edit" });
  phone.databaseStorage.setReadOnly(true);

  await saveNote("I work nights");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("I work nights");
});

it("asks before it discards typed text", async () => {
  await renderApp({ route: "/memory" });
  await pressControl("Add a note");
  await enterText("Note", "I work nights");

  await pressControl("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("returns to the list after the twentieth note is saved", async () => {
  addNotes(19);
  const app = await renderApp({ route: "/memory" });
  await pressControl("Add a note");

  await saveNote("I work nights");

  expect(app.getPathname()).toBe("/memory");
});

describe("with 20 notes", () => {
  beforeEach(() => addNotes(20));

  it("does not open the editor for another note", async () => {
    await openEditorForMessage();

    expect(screen.getByText("Memory is full")).toBeVisible();
  });

  it("opens the editor after one note is removed", async () => {
    await openEditorForMessage();

    await pressControl("Forget: Note 7");
    await pressControl("Forget note");

    expect(await screen.findByLabelText("Note")).toHaveDisplayValue(MESSAGE_TEXT);
  });

  it("marks the notes beyond the limit as not in use", async () => {
    addNotes(3);

    await renderApp({ route: "/memory" });

    expect(screen.getAllByText(/^Not in use/)).toHaveLength(3);
  });

  it("counts the notes beyond the limit among those to forget", async () => {
    addNotes(3);

    await openEditorForMessage();

    expect(screen.getByText(/^Forget 4 notes/)).toBeVisible();
  });

  it("limits a request to 20 notes when more are stored", () => {
    addNotes(3);

    expect(listMemoryNoteTexts(account.db)).toHaveLength(20);
  });
});
