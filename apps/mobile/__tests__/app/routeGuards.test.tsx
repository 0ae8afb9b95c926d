import { screen } from "@testing-library/react-native";
import { globSync } from "node:fs";
import path from "node:path";
import { pressControl, renderApp } from "../support/renderApp";
import { createTestAccount, signInAccount } from "../support/testAccount";

const PRIVATE_ROUTES = globSync("**/*.tsx", { cwd: path.join(__dirname, "../../app") })
  .filter((file) => !/\(auth\)|legal|_layout|\+/.test(file))
  .map(
    (file) =>
      `/${file.replace(/\(\w+\)\/|(\/?index)?\.tsx$/g, "").replace(/\[\w+]/, "1")}`,
  );

it.each(PRIVATE_ROUTES)("redirects a signed-out link to %s to Welcome", async (route) => {
  const app = await renderApp({ route });

  expect(app.getPathname()).toBe("/welcome");
});

it("redirects to onboarding when this phone has no profile for the account", async () => {
  await signInAccount();

  const app = await renderApp({ route: "/dreams" });

  expect(app.getPathname()).toBe("/name");
});

it("redirects an onboarded user from Welcome to Home", async () => {
  await createTestAccount();

  const app = await renderApp({ route: "/welcome" });

  expect(app.getPathname()).toBe("/");
});

it("leads from an unknown route to Home", async () => {
  await createTestAccount();
  await renderApp({ route: "/no/such/route" });

  await pressControl("Go to Home");

  expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
});
