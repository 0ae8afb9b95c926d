import type { ReactNode } from "react";
import { ColorModePicker } from "../../components/profile/ColorModePicker";
import { PalettePicker } from "../../components/profile/PalettePicker";
import { NavigationBar } from "../../components/ui/NavigationBar";
import { ScrollScreen } from "../../components/ui/ScrollScreen";
import { Section } from "../../components/ui/Section";
import { useDependencies } from "../../context/RuntimeContext";
import { appearanceSetting } from "../../domain/appearance";
import { useSetting } from "../../hooks/useSetting";

export default function AppearanceScreen(): ReactNode {
  const { haptics } = useDependencies();
  const [appearance, setAppearance] = useSetting(appearanceSetting);

  function handleChange(changes: Partial<typeof appearance>): void {
    haptics.playSelection();
    setAppearance({ ...appearance, ...changes });
  }

  return (
    <ScrollScreen header={<NavigationBar title="Appearance" />}>
      <Section title="Light or dark">
        <ColorModePicker
          selectedMode={appearance.colorMode}
          onSelect={(colorMode) => handleChange({ colorMode })}
        />
      </Section>
      <Section title="Palette">
        <PalettePicker onSelect={(palette) => handleChange({ palette })} />
      </Section>
    </ScrollScreen>
  );
}
