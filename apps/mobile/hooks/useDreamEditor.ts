import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useAccount } from "../context/AccountContext";
import { toCalendarDate } from "../domain/calendarDate";
import type { DreamContent } from "../domain/dreams/dream";
import {
  createDreamFormSchema,
  type DreamFormValues,
  hasUnsavedContent,
} from "../domain/dreams/dreamForm";
import {
  type DreamEditorSession,
  getBaselineValues,
  openEditorSession,
} from "../services/dreams/editorSession";
import { type Mutation, useAccountMutation } from "./useAccountMutation";
import { useCurrentTime } from "./useCurrentTime";
import { useDraftFlush } from "./useDraftFlush";

export function useDreamEditorSession(savedDreamId?: string): DreamEditorSession | null {
  const account = useAccount();
  const [session] = useState(() => openEditorSession(account, savedDreamId));
  return session;
}

export type DreamForm = UseFormReturn<DreamFormValues, unknown, DreamContent>;

interface DreamEditorState {
  form: DreamForm;
  maximumDate: string;
  hasDraft: boolean;
  discardDraft: () => void;
  save: Mutation<DreamContent>;
}

/** The editor's form. Every change is written to the session's draft. */
export function useDreamEditor(session: DreamEditorSession): DreamEditorState {
  const { draftWriter, initialValues, savedDream } = session;
  const today = toCalendarDate(useCurrentTime());
  // A date chosen in a time zone further east can be later than today, and stays valid.
  const maximumDate = initialValues.dreamDate > today ? initialValues.dreamDate : today;
  const [hasDraft, setHasDraft] = useState(hasUnsavedContent(initialValues, savedDream));
  const form: DreamForm = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createDreamFormSchema(maximumDate)),
  });
  const save = useAccountMutation((_account, content: DreamContent) =>
    session.save(content),
  );
  const { subscribe, getFieldState, resetField } = form;
  const isBlank = savedDream === null && !hasDraft;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          session.scheduleDraftWrite(values);
          setHasDraft(hasUnsavedContent(values, savedDream));
        },
      }),
    [subscribe, session, savedDream],
  );
  // A blank form can stay open overnight, or be what is left of an earlier day's draft.
  useEffect(() => {
    if (isBlank && !getFieldState("dreamDate").isDirty)
      resetField("dreamDate", { defaultValue: today });
  }, [isBlank, today, getFieldState, resetField]);
  useDraftFlush(draftWriter);

  function discardDraft(): void {
    form.reset(getBaselineValues(savedDream));
    draftWriter.flush();
  }

  return { form, maximumDate, hasDraft, discardDraft, save };
}
