import type { ReactNode } from "react";
import { NameEditor } from "../../components/profile/NameEditor";
import { PreferenceEditorScreen } from "../../components/profile/PreferenceEditorScreen";

export default function NameSettingsScreen(): ReactNode {
  return (
    <PreferenceEditorScreen renderEditor={(save) => <NameEditor onSubmit={save} />} />
  );
}
