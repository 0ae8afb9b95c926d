import { fireEvent, screen } from "@testing-library/react-native";
import { TABLES } from "../../../db/tables";
import { addDream } from "../../support/dreamData";
import { getDescriptionField, writeDream } from "../../support/dreamEditor";
import { phone } from "../../support/fixtures";
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  setLifecycleState,
} from "../../support/renderApp";
import { createTestAccount } from "../../support/testAccount";

let account;

beforeEach(async () => {
  account = await createTestAccount();
});

const listDreams = () => account.db.select().from(TABLES.dreams).all();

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

describe("a draft from an earlier day", () => {
  beforeEach(async () => {
    await writeDream("A red door");
    await advanceTime(1000);
    jest.setSystemTime(new Date(2027, 0, 11, 3));
    await renderApp({ route: "/dream/edit" });
  });

  it("shows its date under the description", () => {
    expect(screen.getByText("Draft · Fri 8 Jan")).toBeVisible();
  });

  it("does not pass its date to the dream that replaces it", async () => {
    await enterText("What happened?", "");

    await enterText("What happened?", "A blue boat on a very still lake");
    await pressControl("Save");

    expect(listDreams()).toMatchObject([{ dreamDate: "2027-01-11" }]);
  });
});
