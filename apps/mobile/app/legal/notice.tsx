import type { ReactNode } from "react";
import { LegalPage } from "../../components/legal/LegalPage";
import { NOT_MEDICAL_NOTICE } from "../../components/legal/legalTexts";
import { Button } from "../../components/ui/Button";
import { useOpenSupportSheet } from "../../hooks/useOverlays";

export default function NotMedicalNoticeScreen(): ReactNode {
  const openSupportSheet = useOpenSupportSheet();
  return (
    <LegalPage
      text={NOT_MEDICAL_NOTICE}
      footer={
        <Button
          label="Find support now"
          icon="call"
          variant="soft"
          onPress={openSupportSheet}
        />
      }
    />
  );
}
