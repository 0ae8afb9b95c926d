import { tmpdir } from "node:os";
import path from "node:path";

export const API_PORT = 8100;
export const PREVIEW_PORT = 8181;
export const SMTP_PORT = 8125;

export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const MAIL_DIRECTORY = path.join(tmpdir(), "stillmere-e2e-mail");
