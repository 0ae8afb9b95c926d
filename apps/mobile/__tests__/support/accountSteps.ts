import { enterText, pressControl, advanceTime } from "./renderApp";
import { VERIFICATION_CODE } from "./server/authRoutes";
import { MEMBER } from "./testAccount";

const RESPONSE_DELAY_MS = 100;

async function enterLogin({ email, password }) {
  await enterText("Email", email);
  await enterText("Password", password);
}

export async function submitSignUp(login = MEMBER) {
  await enterLogin(login);
  await pressControl("Create account");
}

export async function submitSignIn(login = MEMBER) {
  await enterLogin(login);
  await pressControl("Sign in");
}

export async function enterCode(text = VERIFICATION_CODE) {
  await enterText("6-digit code", text);
  await advanceTime(RESPONSE_DELAY_MS);
}

export async function requestPasswordReset(newPassword) {
  await pressControl("Forgotten your password?");
  await enterText("New password", newPassword);
  await pressControl("Send code");
}

export async function skipToRhythmStep() {
  await pressControl("Continue");
  await pressControl("Continue");
}

export async function acceptNoticeAndBegin() {
  await pressControl(/not medical care/, "checkbox");
  await pressControl("Begin");
}
