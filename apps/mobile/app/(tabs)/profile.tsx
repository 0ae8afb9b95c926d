import type { ReactNode } from "react";
import { SignOutRow } from "../../components/profile/SignOutRow";
import { ConnectionNotice } from "../../components/shell/ConnectionNotice";
import { TabHeader } from "../../components/shell/TabHeader";
import { TabScrollView } from "../../components/shell/TabScrollView";
import { ListGroup } from "../../components/ui/ListGroup";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { useProfile } from "../../hooks/useProfile";

export default function ProfileScreen(): ReactNode {
  const profile = useProfile();
  return (
    <Screen>
      <TabHeader title="Profile" subtitle={profile.email} />
      <TabScrollView>
        <ConnectionNotice />
        <Section title="Account">
          <ListGroup>
            <SignOutRow />
          </ListGroup>
        </Section>
      </TabScrollView>
    </Screen>
  );
}
