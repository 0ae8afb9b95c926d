import type { ReactNode } from "react";
import { LegalPage } from "../../components/legal/LegalPage";
import { PRIVACY } from "../../components/legal/legalTexts";

export default function PrivacyNoticeScreen(): ReactNode {
  return <LegalPage text={PRIVACY} />;
}
