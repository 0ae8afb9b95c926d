import { InterpretDreamRequest } from "@stillmere/shared/schemas";
import { createErrorResponse } from "./responses";

export const INTERPRET_ROUTE = "POST /dreams/interpret";

export const INTERPRETATION = {
  symbols: [{ symbol: "A door", reflection: "A door may stand for a choice." }],
  themes: ["Curiosity", "Possibility"],
  wakingLinks: "Perhaps something is asking for space.",
  questions: ["What would you keep in that room?", "Who else knows it is there?"],
};

export function createDreamRoutes() {
  function interpretDream({ body }) {
    return InterpretDreamRequest.strict().safeParse(body).success
      ? Response.json(INTERPRETATION)
      : createErrorResponse(422, "request_invalid");
  }

  return { handlers: { [INTERPRET_ROUTE]: interpretDream } };
}
