import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { formatDreamDate } from "../../domain/dreams/dreamDate";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useLocale } from "../../hooks/useDevice";
import type { DreamForm } from "../../hooks/useDreamEditor";
import { ListGroup } from "../ui/ListGroup";
import { DreamDateRow } from "./DreamDateRow";
import { DreamTextField } from "./DreamTextField";
import { RecurringRow } from "./RecurringRow";
import { TagsField } from "./TagsField";
import { WakeEmotionField } from "./WakeEmotionField";

interface DreamFieldsProps {
  control: DreamForm["control"];
  maximumDate: string;
  isNewDream: boolean;
  hasDraft: boolean;
}

export function DreamFields({
  control,
  maximumDate,
  isNewDream,
  hasDraft,
}: DreamFieldsProps): ReactNode {
  const dreamDate = useWatch({ control, name: "dreamDate" });
  const dateLabel = formatDreamDate(dreamDate, useCurrentTime(), useLocale());
  return (
    <>
      <DreamTextField
        control={control}
        name="description"
        label="What happened?"
        placeholder="Anything you remember, in any order"
        hint={hasDraft ? `Draft · ${dateLabel}` : undefined}
        autoFocus={isNewDream}
        multiline
        scrollEnabled={false}
      />
      <DreamTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Optional"
        enterKeyHint="done"
      />
      <WakeEmotionField control={control} />
      <ListGroup>
        <DreamDateRow control={control} dateLabel={dateLabel} maximumDate={maximumDate} />
        <RecurringRow control={control} />
      </ListGroup>
      <TagsField control={control} />
      <DreamTextField
        control={control}
        name="lifeContext"
        label="What's going on in your life?"
        placeholder="A change, a worry, something ahead"
        hint="Optional. It helps link the dream to your waking life."
        multiline
        scrollEnabled={false}
        style={styles.lifeContext}
      />
    </>
  );
}

const styles = StyleSheet.create({
  lifeContext: { minHeight: 96 },
});
