import { fireEvent, screen } from "@testing-library/react-native";
import { TABLES } from "../../../db/tables";
import { addDream, DESCRIPTION } from "../../support/dreamData";
import { phone } from "../../support/fixtures";
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  setLifecycleState,
  setOnline,
  simulateEvent,
} from "../../support/renderApp";
import { createTestAccount } from "../../support/testAccount";

let account;

beforeEach(async () => {
  account = await createTestAccount();
});

const listDreams = () => account.db.select().from(TABLES.dreams).all();
const getDescriptionField = () => screen.getByLabelText("What happened?");

async function writeDream(description = DESCRIPTION) {
  await renderApp({ route: "/dreams" });
  await pressControl("Log a dream");
  await enterText("What happened?", description);
}

describe("saving a dream", () => {
  it("acceptance 4: a 10-character description is refused", async () => {
    await writeDream("A red door");

    await pressControl("Save");

    expect(screen.getByText("At least 20 characters")).toBeVisible();
    expect(listDreams()).toEqual([]);
  });

  it("stores every field", async () => {
    await writeDream();
    await enterText("Title", "One more room");
    await pressControl("Joy", "radio");
    await pressControl("It keeps coming back", "checkbox");
    await enterText("Tags", "house, door");
    await enterText("What's going on in your life?", "A full calendar");

    await pressControl("Save");

    expect(listDreams()).toMatchObject([
      {
        title: "One more room",
        description: DESCRIPTION,
        dreamDate: "2027-01-08",
        wakeEmotion: "joy",
        recurring: true,
        tags: ["house", "door"],
        lifeContext: "A full calendar",
      },
    ]);
  });

  it("lists a dream without a title under its first words", async () => {
    await writeDream();

    await pressControl("Save");

    expect(screen.getByText("I was in my old flat")).toBeVisible();
  });

  it("keeps the text when the disk is full", async () => {
    await writeDream();
    phone.databaseStorage.setReadOnly(true);

    await pressControl("Save");

    expect(screen.getByText(/free space/)).toBeVisible();
    expect(getDescriptionField()).toHaveDisplayValue(DESCRIPTION);
  });

  it("opens Support for crisis language in the life note while offline", async () => {
    await writeDream();
    await enterText("What's going on in your life?", "I want to kill myself");
    await setOnline(false);

    await pressControl("Save");

    expect(screen.getByText("You deserve support right now")).toBeOnTheScreen();
    expect(listDreams()).toHaveLength(1);
  });

  it("disables Interpret with a note while offline", async () => {
    await writeDream();

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Interpret" })).toBeDisabled();
    expect(screen.getByText(/^Offline/)).toBeVisible();
  });
});

describe("the date and tags", () => {
  it("shows the picked date", async () => {
    await writeDream();
    await pressControl("Dream date, Today");

    await simulateEvent(() => phone.datePicker.selectDate(new Date(2027, 0, 4, 23, 59)));

    expect(
      screen.getByText("Mon 4 Jan", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it("limits the picker to the end of today", async () => {
    await writeDream();

    await pressControl("Dream date, Today");

    expect(phone.datePicker.getOptions().maximumDate).toEqual(
      new Date(2027, 0, 8, 23, 59, 59, 999),
    );
  });

  it("completes a tag from an earlier dream", async () => {
    addDream(account, { tags: ["water", "train"] });
    await writeDream();
    await enterText("Tags", "house, wa");

    await pressControl("Add tag water");

    expect(screen.getByLabelText("Tags")).toHaveProp("value", "house, water, ");
  });
});

describe("the draft", () => {
  it("survives a killed app after one second, even under 20 characters", async () => {
    await writeDream("A red door");
    await advanceTime(1000);

    await renderApp({ route: "/dream/edit" });

    expect(getDescriptionField()).toHaveDisplayValue("A red door");
  });

  it("is written during continuous typing", async () => {
    await writeDream("A");
    for (const text of ["A r", "A re", "A red", "A red d", "A red do"]) {
      await advanceTime(200);
      await fireEvent.changeText(getDescriptionField(), text);
    }

    await renderApp({ route: "/dream/edit" });

    expect(getDescriptionField()).toHaveDisplayValue(/^A re/);
  });

  it("is written at once when the app moves to the background", async () => {
    await writeDream("A red door");
    await setLifecycleState("background");

    await renderApp({ route: "/dream/edit" });

    expect(getDescriptionField()).toHaveDisplayValue("A red door");
  });

  it("is offered in the list after the editor closes", async () => {
    await writeDream("A red door");
    await pressControl("Close");

    await pressControl("Continue");

    expect(getDescriptionField()).toHaveDisplayValue("A red door");
  });

  it("announces a full disk once while typing continues", async () => {
    await writeDream("A red");
    phone.databaseStorage.setReadOnly(true);

    await advanceTime(1000);
    await enterText("What happened?", "A red door");
    await advanceTime(1000);

    expect(screen.getByText(/^Your draft couldn't be kept/)).toBeVisible();
    expect(phone.accessibility.announce).toHaveBeenCalledTimes(1);
  });

  it("is removed by Save", async () => {
    await writeDream();
    await pressControl("Save");
    await advanceTime(1000);

    await pressControl("Log a dream");

    expect(getDescriptionField()).toHaveDisplayValue("");
  });

  it("is removed by a confirmed Discard", async () => {
    await writeDream("A red door");
    await advanceTime(1000);

    await pressControl("Discard");
    await pressControl("Discard draft");
    await renderApp({ route: "/dream/edit" });

    expect(getDescriptionField()).toHaveDisplayValue("");
  });

  it("is written again after a Discard", async () => {
    await writeDream("A red door");
    await pressControl("Discard");
    await pressControl("Discard draft");

    await enterText("What happened?", "A blue boat");
    await advanceTime(1000);
    await renderApp({ route: "/dream/edit" });

    expect(getDescriptionField()).toHaveDisplayValue("A blue boat");
  });

  it("holds the edits of a saved dream without changing the dream", async () => {
    const dream = addDream(account);
    await renderApp({ route: `/dream/edit?id=${dream.id}` });
    await enterText("What happened?", "An edit");
    await advanceTime(1000);

    await renderApp({ route: `/dream/${dream.id}` });
    await pressControl("Continue");

    expect(getDescriptionField()).toHaveDisplayValue("An edit");
    expect(listDreams()).toEqual([dream]);
  });
});
