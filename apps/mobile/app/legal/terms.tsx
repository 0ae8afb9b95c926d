import type { ReactNode } from "react";
import { LegalPage } from "../../components/legal/LegalPage";
import { TERMS } from "../../components/legal/legalTexts";

export default function TermsOfUseScreen(): ReactNode {
  return <LegalPage text={TERMS} />;
}
