import { useEffect } from "react";
import { useDependencies } from "../context/RuntimeContext";

/** Has the screen reader speak `text` on mount and after each change, unless it is null. */
export function useAnnouncement(text: string | null): void {
  const { accessibility } = useDependencies();
  useEffect(() => {
    if (text !== null) accessibility.announce(text);
  }, [accessibility, text]);
}
