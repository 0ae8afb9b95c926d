import type { ReactNode } from "react";
import { PreferenceEditorScreen } from "../../components/profile/PreferenceEditorScreen";
import { RhythmEditor } from "../../components/profile/RhythmEditor";

export default function RhythmSettingsScreen(): ReactNode {
  return <PreferenceEditorScreen renderEditor={() => <RhythmEditor />} />;
}
