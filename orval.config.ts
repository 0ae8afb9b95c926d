import { defineConfig } from "orval";

const input = "apps/api/openapi.json";

export default defineConfig({
  api: {
    input,
    output: { target: "packages/shared/src/api.ts", client: "axios" },
  },
  schemas: {
    input,
    output: {
      target: "packages/shared/src/schemas.ts",
      client: "zod",
      override: { zod: { generateReusableSchemas: true } },
    },
  },
});
