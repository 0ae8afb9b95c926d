import type { DreamInterpretation } from "@stillmere/shared/api";
import type { DreamEntry } from "../../domain/dreams/dream";

export interface SampleDream extends Pick<
  DreamEntry,
  "title" | "description" | "wakeEmotion" | "tags"
> {
  daysAgo: number;
  recurring?: boolean;
  lifeContext?: string;
  interpretation?: DreamInterpretation;
}

export const SAMPLE_DREAMS: SampleDream[] = [
  {
    daysAgo: 1,
    title: "One more room",
    description:
      "I was in my old flat and found a door behind the bookshelf. The room was full of morning light, and I couldn't think how I had missed it.",
    wakeEmotion: "confusion",
    tags: ["old flat", "door"],
    lifeContext: "My calendar is completely full this month.",
    interpretation: {
      symbols: [
        {
          symbol: "House",
          reflection:
            "Jung saw houses as the self. A new room may be a part of you not yet lived in.",
        },
        {
          symbol: "Door",
          reflection:
            "It stood behind something familiar, as a possibility sometimes does.",
        },
      ],
      themes: ["Curiosity", "Possibility", "Room to breathe"],
      wakingLinks:
        "You mentioned a full calendar. Perhaps something is asking for space.",
      questions: [
        "What would you keep in that room?",
        "What has been standing in front of the door?",
      ],
    },
  },
  {
    daysAgo: 4,
    title: "Missing the train",
    description:
      "The platform kept getting longer, and my bag was heavier each time I picked it up.",
    wakeEmotion: "fear",
    tags: ["train", "work"],
    recurring: true,
  },
  {
    daysAgo: 6,
    title: "Swimming at night",
    description: "Warm black water, and I could breathe under it.",
    wakeEmotion: "calm",
    tags: ["water"],
  },
  {
    daysAgo: 10,
    title: "The orchard",
    description:
      "Every tree had a different season on it. A stream ran between them and I followed it barefoot.",
    wakeEmotion: "joy",
    tags: ["childhood"],
    interpretation: {
      symbols: [
        {
          symbol: "Tree",
          reflection: "Each in its own season, as parts of a life can be.",
        },
        {
          symbol: "Water",
          reflection: "A stream you chose to follow may be a feeling you trust.",
        },
      ],
      themes: ["Growth", "Ease"],
      wakingLinks:
        "You woke with joy. It may be worth noticing where your days feel unhurried.",
      questions: ["Which tree would you have stayed under?"],
    },
  },
  {
    daysAgo: 15,
    title: "The kitchen tide",
    description:
      "The sea came gently into my parents' kitchen. Everyone lifted their feet and carried on eating.",
    wakeEmotion: "calm",
    tags: ["water", "childhood"],
  },
  {
    daysAgo: 19,
    title: "A letter I couldn't read",
    description: "My sister handed me a letter, but the ink ran whenever I looked at it.",
    wakeEmotion: "sadness",
    tags: [],
  },
  {
    daysAgo: 23,
    title: "The wrong platform",
    description:
      "I could see my train across the tracks with its doors open, and every staircase led back to where I stood.",
    wakeEmotion: "fear",
    tags: ["work"],
    recurring: true,
    lifeContext: "A deadline at work.",
    interpretation: {
      symbols: [
        {
          symbol: "Train",
          reflection:
            "A train keeps someone else's timetable, which may be how time feels just now.",
        },
        {
          symbol: "Door",
          reflection:
            "Open, yet out of reach: wanting something is not always the difficulty.",
        },
      ],
      themes: ["Being late", "Effort"],
      wakingLinks:
        "You mentioned a deadline. The staircases may echo work that never seems to move you closer.",
      questions: ["What would happen if you waited for the next one?"],
    },
  },
  {
    daysAgo: 28,
    title: "Snow indoors",
    description:
      "It was snowing in the hallway of my old flat, and it wasn't cold at all.",
    wakeEmotion: "calm",
    tags: ["old flat"],
  },
];
