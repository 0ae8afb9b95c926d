import type { ReactNode } from "react";
import { countCharacters } from "../../domain/text";
import { AppText } from "./AppText";

interface CharacterCounterProps {
  text: string;
  limit: number;
}

export function CharacterCounter({ text, limit }: CharacterCounterProps): ReactNode {
  const count = countCharacters(text);
  return (
    <AppText variant="caption" color={count > limit ? "danger" : "textMuted"}>
      {count.toLocaleString()} / {limit.toLocaleString()}
    </AppText>
  );
}
