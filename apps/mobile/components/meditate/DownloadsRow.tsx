import type { ReactNode } from "react";

export function DownloadsRow(): ReactNode {
  return null;
}
