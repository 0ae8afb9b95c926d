import { useState } from "react";
import { useRuntime } from "../context/RuntimeContext";
import { runInBackground } from "../services/errorReporting";

interface SupportLink {
  openUrl: (url: string) => void;
  /** The latest URL, if the device did not open it. */
  failedUrl: string | null;
}

export function useSupportLink(): SupportLink {
  const runtime = useRuntime();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  async function openUrl(url: string): Promise<void> {
    const isOpened = await runtime.dependencies.linkOpener.openUrl(url);
    setFailedUrl(isOpened ? null : url);
  }

  return { openUrl: (url) => runInBackground(runtime, openUrl(url)), failedUrl };
}
