import type { ReactNode } from "react";
import { IntentionsEditor } from "../../components/profile/IntentionsEditor";
import { PreferenceEditorScreen } from "../../components/profile/PreferenceEditorScreen";

export default function IntentionsSettingsScreen(): ReactNode {
  return <PreferenceEditorScreen renderEditor={() => <IntentionsEditor />} />;
}
