import type { ReactNode } from "react";
import { DeleteAccountRow } from "../../components/account/DeleteAccountRow";
import { PlanCard } from "../../components/paywall/PlanCard";
import { PreferencesSection } from "../../components/profile/PreferencesSection";
import { PrivacySection } from "../../components/profile/PrivacySection";
import { SignOutRow } from "../../components/profile/SignOutRow";
import { SupportSection } from "../../components/profile/SupportSection";
import { ConnectionNotice } from "../../components/shell/ConnectionNotice";
import { TabHeader } from "../../components/shell/TabHeader";
import { TabScrollView } from "../../components/shell/TabScrollView";
import { ListGroup } from "../../components/ui/ListGroup";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { useAccount } from "../../context/AccountContext";

export default function ProfileScreen(): ReactNode {
  const { email } = useAccount();
  return (
    <Screen>
      <TabHeader title="Profile" subtitle={email} />
      <TabScrollView>
        <ConnectionNotice />
        <PlanCard />
        <PreferencesSection />
        <PrivacySection />
        <SupportSection />
        <Section title="Account">
          <ListGroup>
            <SignOutRow />
            <DeleteAccountRow />
          </ListGroup>
        </Section>
      </TabScrollView>
    </Screen>
  );
}
