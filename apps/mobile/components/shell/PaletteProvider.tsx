import { type ReactNode, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PaletteContext, type PaletteSelection } from "../../context/PaletteContext";
import { appearanceSetting } from "../../domain/appearance";
import { useSetting } from "../../hooks/useSetting";

interface PaletteProviderProps {
  children: ReactNode;
}

export function PaletteProvider({ children }: PaletteProviderProps): ReactNode {
  const [{ palette, colorMode }] = useSetting(appearanceSetting);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = colorMode === "system" ? systemScheme : colorMode;
  const selection = useMemo<PaletteSelection>(
    () => ({ name: palette, scheme }),
    [palette, scheme],
  );
  return <PaletteContext value={selection}>{children}</PaletteContext>;
}
