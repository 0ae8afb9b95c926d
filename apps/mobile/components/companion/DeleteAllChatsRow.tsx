import type { ReactNode } from "react";

export function DeleteAllChatsRow(): ReactNode {
  return null;
}
