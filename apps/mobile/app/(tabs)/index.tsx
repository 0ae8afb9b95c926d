import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { HOME_SCENES } from "../../components/home/homeScenes";
import { SceneHeader } from "../../components/home/SceneHeader";
import { SceneScreen } from "../../components/home/SceneScreen";
import { ShortcutCards } from "../../components/home/ShortcutCards";
import { SuggestionCard } from "../../components/meditate/SuggestionCard";
import { WeekCard } from "../../components/patterns/WeekCard";
import { QuotaSummary } from "../../components/paywall/QuotaSummary";
import { ConnectionNotice } from "../../components/shell/ConnectionNotice";
import { FadeIn } from "../../components/ui/FadeIn";
import { SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { formatDate } from "../../domain/dateFormat";
import { getSuggestedCategory } from "../../domain/profile/dailyRhythm";
import { formatGreeting } from "../../domain/profile/greeting";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useLocale } from "../../hooks/useDevice";
import { useProfile } from "../../hooks/useProfile";

export default function HomeScreen(): ReactNode {
  const profile = useProfile();
  const locale = useLocale();
  const now = useCurrentTime();
  const scene = HOME_SCENES[getSuggestedCategory(now.getHours(), profile)];

  return (
    <SceneScreen scene={scene}>
      <SceneHeader
        scene={scene}
        title={formatGreeting(now.getHours(), profile)}
        subtitle={formatDate(now, "longWeekdayDayMonth", locale)}
      />
      <FadeIn entrance="screen" style={styles.cards}>
        <ConnectionNotice />
        <SuggestionCard />
        <ShortcutCards />
        <WeekCard />
        <QuotaSummary />
      </FadeIn>
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
});
