import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { ListGroup } from "../ui/ListGroup";
import { NavigationBar } from "../ui/NavigationBar";
import { PageHeading } from "../ui/PageHeading";
import { ScrollScreen } from "../ui/ScrollScreen";
import type { LegalText } from "./legalTexts";

interface LegalPageProps {
  text: LegalText;
  footer?: ReactNode;
}

export function LegalPage({ text, footer }: LegalPageProps): ReactNode {
  return (
    <ScrollScreen header={<NavigationBar />} footer={footer}>
      <PageHeading icon={text.icon} title={text.title} description={text.summary} />
      <ListGroup>
        {text.sections.map(({ heading, body }) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="bodyStrong">
              {heading}
            </AppText>
            <AppText color="textMuted">{body}</AppText>
          </View>
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.lg,
  },
});
