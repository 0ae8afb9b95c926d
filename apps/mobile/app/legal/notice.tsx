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
          label="Get support now"
          icon="help-buoy"
          variant="soft"
          onPress={openSupportSheet}
        />
      }
    />
  );
}
