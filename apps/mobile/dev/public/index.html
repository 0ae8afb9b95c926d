<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Stillmere</title>
    <script>
      // Expo serves "/" without the isolation headers of metro.config.js, which SQLite needs.
      // "/(tabs)" has them and is the same route.
      if (location.pathname === "/") location.replace(`/(tabs)${location.search}`);
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #131233;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: auto;
        overflow: hidden;
      }
      /* A multiline input grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      /* A phone's scroll bars take no width. */
      * {
        scrollbar-width: none;
      }
      #second-tab-notice {
        position: fixed;
        inset: 0;
        align-content: center;
        padding: 20px;
        background: inherit;
        color: white;
        font: 18px/1.5 sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="second-tab-notice" role="alert" hidden>
      The preview is already open in another tab. Close that tab, then reload this one.
    </div>
    <script>
      // Only one tab can open the browser's SQLite files. The first holds a lock until it closes.
      const notice = document.getElementById("second-tab-notice");
      function holdLock() {
        notice.hidden = true;
        return new Promise(() => undefined);
      }
      navigator.locks.request("preview", { ifAvailable: true }, (lock) => {
        if (lock) return holdLock();
        notice.hidden = false;
        return navigator.locks.request("preview", holdLock);
      });
    </script>
    <script>
      // As in desktop chat apps, Enter sends the message and Shift+Enter adds a line.
      function handleKeyDown(event) {
        const isPlainEnter =
          event.key === "Enter" && !event.shiftKey && !event.isComposing;
        if (!isPlainEnter || event.target.ariaLabel !== "Message") return;
        event.preventDefault();
        event.target.parentElement.querySelector("[aria-label=Send]").click();
      }
      document.addEventListener("keydown", handleKeyDown, { capture: true });
    </script>
  </body>
</html>
