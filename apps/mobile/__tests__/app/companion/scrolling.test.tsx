import { fireEvent, screen, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { createNumberedTexts, storeConversation } from "../../support/conversations";
import { startReplyStream } from "../../support/conversationScreen";
import { advanceTime, pressControl, renderApp } from "../../support/renderApp";
import { createTestAccount } from "../../support/testAccount";

const END_BUTTON_LABEL = "Go to the latest message";

let account;

beforeEach(async () => {
  account = await createTestAccount();
});

async function scrollListTo(offset, contentHeight = 3000) {
  await fireEvent.scroll(screen.getByTestId("message-list"), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: contentHeight },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime(500);
}

describe("scrolling", () => {
  const scrollToEnd = jest.mocked(ScrollView.prototype.scrollToEnd);
  const growContent = () =>
    fireEvent(screen.getByTestId("message-list"), "contentSizeChange", 400, 3100);

  beforeEach(async () => {
    await renderApp(storeConversation(account));
    await startReplyStream("It sounds");
    await advanceTime(500);
    await scrollListTo(2100);
    scrollToEnd.mockClear();
  });

  it("places the input and the messages in the view that avoids the keyboard", () => {
    const view = within(screen.getByTestId("keyboard-avoiding-view"));

    expect(view.getByLabelText("Message")).toBeVisible();
    expect(view.getByTestId("message-list")).toBeVisible();
  });

  it("keeps the last reply in view when the keyboard shrinks the list", async () => {
    await fireEvent(screen.getByTestId("message-list"), "layout", {
      nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 500 } },
    });

    expect(scrollToEnd).toHaveBeenCalled();
  });

  it("follows a growing reply", async () => {
    await growContent();

    expect(scrollToEnd).toHaveBeenCalled();
  });

  it.each([2940, 3060])(
    "keeps following when a new content height of %i lowers the offset",
    async (contentHeight) => {
      await scrollListTo(2000, contentHeight);
      scrollToEnd.mockClear();

      await growContent();

      expect(scrollToEnd).toHaveBeenCalled();
    },
  );

  it("scrolls again in the next frame, after Android has mounted the new size", async () => {
    await growContent();
    scrollToEnd.mockClear();

    await advanceTime(16);

    expect(scrollToEnd).toHaveBeenCalled();
  });

  it("holds the position after the user scrolls up", async () => {
    await scrollListTo(1500);

    await growContent();

    expect(scrollToEnd).not.toHaveBeenCalled();
  });

  it("returns to the end with a button", async () => {
    await scrollListTo(1500);

    await pressControl(END_BUTTON_LABEL);

    expect(scrollToEnd).toHaveBeenCalled();
  });
});

describe("history", () => {
  it("opens a long conversation at its last message", async () => {
    await renderApp(storeConversation(account, createNumberedTexts(200)));

    expect(await screen.findByText("Message 199")).toBeVisible();
  });

  it("opens at an old message and highlights it", async () => {
    const { route, messageIds } = storeConversation(account, createNumberedTexts(200));

    await renderApp({ route: `${route}?messageId=${messageIds[40]}` });

    expect(await screen.findByLabelText("You: Message 40")).toBeSelected();
  });

  it.each([
    [2, 0],
    [20, 1],
  ])(
    "opened at the first of %i messages has %i button(s) to the end",
    async (messageCount, expectedCount) => {
      const { route, messageIds } = storeConversation(
        account,
        createNumberedTexts(messageCount),
      );

      await renderApp({ route: `${route}?messageId=${messageIds[0]}` });
      await advanceTime(500);

      expect(screen.queryAllByLabelText(END_BUTTON_LABEL)).toHaveLength(expectedCount);
    },
  );

  it("loads the previous page at the top", async () => {
    await renderApp(storeConversation(account, createNumberedTexts(40)));
    await advanceTime(500);

    await scrollListTo(0);
    await advanceTime(500);
    await scrollListTo(0);

    expect(await screen.findByText("Message 0")).toBeVisible();
  });
});
