import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { CRISIS_LINES } from "../../domain/support/crisisLines";
import { createPhoneUrl } from "../../domain/support/phoneNumber";
import type { Region } from "../../domain/support/regions";
import { useSupportLink } from "../../hooks/useSupportLink";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { TextLink } from "../ui/TextLink";
import { LinkFallback } from "./LinkFallback";

const DIRECTORY_HOST = "findahelpline.com";
const DIRECTORY_URL = `https://${DIRECTORY_HOST}`;
const NO_BREAK_SPACE = "\u00a0";

interface CrisisLineContactProps {
  region: Region | null;
}

export function CrisisLineContact({ region }: CrisisLineContactProps): ReactNode {
  const { openUrl, failedUrl } = useSupportLink();
  const line = region && CRISIS_LINES[region.code];
  const directoryFallback = failedUrl === DIRECTORY_URL && (
    <LinkFallback kind="website" address={DIRECTORY_HOST} />
  );

  if (!line) {
    return (
      <>
        <Button
          variant="soft"
          icon="globe-outline"
          label={`Open ${DIRECTORY_HOST}`}
          onPress={() => openUrl(DIRECTORY_URL)}
        />
        {directoryFallback}
      </>
    );
  }

  return (
    <>
      <View>
        <Button
          variant="soft"
          icon="chatbubbles"
          label={`Call a crisis line · ${line.number.replaceAll(" ", NO_BREAK_SPACE)}`}
          onPress={() => openUrl(createPhoneUrl("tel", line.number))}
        />
        <View style={styles.details}>
          <AppText variant="caption" color="textMuted" style={styles.name}>
            {line.name}
          </AppText>
          {line.acceptsTexts ? (
            <TextLink
              label={`Text ${line.number}`}
              onPress={() => openUrl(createPhoneUrl("sms", line.number))}
            />
          ) : (
            <TextLink label="More helplines" onPress={() => openUrl(DIRECTORY_URL)} />
          )}
        </View>
      </View>
      {failedUrl !== null &&
        (directoryFallback || <LinkFallback kind="phone" address={line.number} />)}
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    // The link's touch target already provides the space below the row.
    marginBottom: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  name: { flexShrink: 1, paddingVertical: SPACING.sm },
});
