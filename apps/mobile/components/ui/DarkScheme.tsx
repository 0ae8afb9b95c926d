import { type ReactNode, use, useMemo } from "react";
import { PaletteContext } from "../../context/PaletteContext";

interface DarkSchemeProps {
  children: ReactNode;
}

/** Shows its children in the dark scheme of the user's palette. */
export function DarkScheme({ children }: DarkSchemeProps): ReactNode {
  const { name } = use(PaletteContext);
  const selection = useMemo(() => ({ name, scheme: "dark" as const }), [name]);
  return <PaletteContext value={selection}>{children}</PaletteContext>;
}
