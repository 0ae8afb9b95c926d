import { screen } from "@testing-library/react-native";
import { TABLES } from "../../../db/tables";
import { addDream, DESCRIPTION } from "../../support/dreamData";
import { getDescriptionField, writeDream } from "../../support/dreamEditor";
import { phone } from "../../support/fixtures";
import {
  enterText,
  pressControl,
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
  async function resumeOnNextDay() {
    await setLifecycleState("background");
    jest.setSystemTime(new Date(2027, 0, 9, 3));
    await setLifecycleState("active");
  }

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

  it("keeps a date that was picked before any text", async () => {
    await writeDream("");
    await pressControl("Dream date, Today");
    await simulateEvent(() => phone.datePicker.selectDate(new Date(2027, 0, 4)));

    await resumeOnNextDay();

    expect(
      screen.getByText("Mon 4 Jan", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it("uses the new day when the blank editor stayed open overnight", async () => {
    await writeDream("");
    await resumeOnNextDay();

    await enterText("What happened?", DESCRIPTION);
    await pressControl("Save");

    expect(listDreams()).toMatchObject([{ dreamDate: "2027-01-09" }]);
  });

  it("completes a tag from an earlier dream", async () => {
    addDream(account, { tags: ["water", "train"] });
    await writeDream();
    await enterText("Tags", "house, wa");

    await pressControl("Add tag water");

    expect(screen.getByLabelText("Tags")).toHaveProp("value", "house, water, ");
  });
});
