import type { PlanEntryKind } from "../../domain/support/supportPlan";
import type { IconName } from "../ui/Icon";
import type { Tone } from "../ui/IconTile";

interface PlanSectionContent {
  icon: IconName;
  tone: Tone;
  title: string;
  prompt: string;
  addLabel: string;
  fieldLabel: string;
  placeholder: string;
  suggestions: string[];
}

export const PLAN_SECTIONS: Record<PlanEntryKind, PlanSectionContent> = {
  warning_sign: {
    icon: "cloudy",
    tone: "accent",
    title: "My warning signs",
    prompt: "What tells you that things are getting hard?",
    addLabel: "Add a warning sign",
    fieldLabel: "Warning sign",
    placeholder: "A thought, a feeling or a situation",
    suggestions: [
      "I stop answering messages",
      "I can't sleep",
      "My thoughts race",
      "I skip meals",
    ],
  },
  coping_strategy: {
    icon: "leaf",
    tone: "primary",
    title: "Things that help",
    prompt: "What has steadied you before, even a little?",
    addLabel: "Add something that helps",
    fieldLabel: "What helps",
    placeholder: "Something to do, or somewhere to go",
    suggestions: [
      "A walk outside",
      "A warm shower",
      "Music that I know well",
      "Being around people",
    ],
  },
  contact: {
    icon: "people",
    tone: "primary",
    title: "People to call",
    prompt: "Who would want to hear from you?",
    addLabel: "Add a person",
    fieldLabel: "Name",
    placeholder: "A friend, a relative, your doctor",
    suggestions: [],
  },
};
