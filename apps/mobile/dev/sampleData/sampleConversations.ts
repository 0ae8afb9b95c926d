import type { Mood } from "../../domain/companion/mood";

export interface SampleConversation {
  daysAgo: number;
  /** The tag on the first message. */
  mood: Mood;
  /** Messages that alternate between the user and the assistant. */
  texts: [string, ...string[]];
}

export const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  {
    daysAgo: 0,
    mood: 4,
    texts: [
      "I said no to something today and nothing bad happened.",
      "There is some surprise in that, as if you had braced for a blow that never came.\n\nWhat did you expect would happen?",
      "That they would think less of me. They just said okay.",
      "A small word, after so much dread. How is it to have the evening that your *no* made room for?",
    ],
  },
  {
    daysAgo: 2,
    mood: 2,
    texts: [
      "I keep saying yes when I mean no. Another project today, and I was annoyed before the call even ended.",
      "The annoyance arrived almost with the *yes*, as if one part of you had answered before another got to speak.\n\nWhat might that other part have said?",
      "Probably that I'm tired.",
      "Tired, and not asked. It sounds as though it has been waiting a while to be heard.",
    ],
  },
  {
    daysAgo: 4,
    mood: 3,
    texts: [
      "Back at my desk after the holidays. Not bad, just flat.",
      "Flat can be hard to talk about, because there is nothing to point to. What did the days off have that today didn't?",
    ],
  },
  {
    daysAgo: 6,
    mood: 5,
    texts: [
      "Swam in the lake this morning. The water was freezing and I laughed the whole time.",
      "You sound wide awake, even in writing. When did you last laugh like that?",
    ],
  },
  {
    daysAgo: 11,
    mood: 3,
    texts: [
      "Going home felt different this year. The house seemed smaller.",
      "The same rooms, and yet you no longer fit them in the same way. That can be tender and a little strange.\n\nWhat stayed with you on the train?",
    ],
  },
  {
    daysAgo: 14,
    mood: 4,
    texts: [
      "A good day, for no reason",
      "It doesn't need one. Where did you first notice it?",
    ],
  },
  {
    daysAgo: 18,
    mood: 2,
    texts: [
      "I snapped at my sister and I can't stop replaying it.",
      "It sounds as if it hurts to have been sharp with someone who matters so much. What was going on in you just before?",
    ],
  },
  {
    daysAgo: 22,
    mood: 1,
    texts: [
      "Awake at three again, making lists in my head.",
      "That hour makes everything heavier, and you are carrying it alone in the dark. Which thing on the list comes back most?",
      "The deadline. I don't think I can do it well.",
      "So it may be less about finishing than about doing it *well*. Whose standard is that?",
    ],
  },
  {
    daysAgo: 27,
    mood: 3,
    texts: [
      "I'm not sure what to write here.",
      "Not knowing is a fine place to begin. What has been taking up the most room in you lately?",
    ],
  },
];
