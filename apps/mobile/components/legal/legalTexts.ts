import { FREE_LIMITS } from "../../domain/billing/quota";
import { formatCount } from "../../domain/text";
import type { IconName } from "../ui/Icon";

export interface LegalText {
  icon: IconName;
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
}

export const TERMS: LegalText = {
  icon: "document-text",
  title: "Terms of use",
  summary: "What Stillmere offers, and what it asks of you.",
  sections: [
    {
      heading: "A place to reflect",
      body: "Stillmere is for personal reflection and rest. It isn't medical care and can't help in an emergency. Replies and dream reflections are written by an AI and can be wrong.",
    },
    {
      heading: "Your writing is yours",
      body: "It is kept on your phone, so we can't recover it if the phone is lost or the app is removed. Export it from Profile to keep a copy.",
    },
    {
      heading: "The free plan",
      body: `It includes ${formatCount(FREE_LIMITS.message, "message")} a day, ${formatCount(FREE_LIMITS.interpretation, "dream reflection")} a week, counted from Monday, and the sessions without a lock.`,
    },
    {
      heading: "Stillmere Unlimited",
      body: "Your app store charges you each month or year until you cancel in your store account, and it handles refunds. Deleting the app or your account doesn't cancel a plan. When a plan ends, everything you wrote stays readable.",
    },
    {
      heading: "Fair use",
      body: "Keep your password to yourself, and don't use Stillmere to harm anyone. On every plan, an unusually high number of requests is paused for a while.",
    },
    {
      heading: "Leaving",
      body: "You can delete your account from Profile at any time.",
    },
  ],
};

export const PRIVACY: LegalText = {
  icon: "shield-checkmark",
  title: "Privacy policy",
  summary:
    "Your writing is stored on your phone, not on our server. There are no adverts.",
  sections: [
    {
      heading: "On your phone",
      body: "Your profile, conversations, dreams, notes, support plan and listening history are kept in an encrypted database. It stays when you sign out, and an iPhone includes it in its own backups. Settings and downloads aren't encrypted, and hold none of your writing.",
    },
    {
      heading: "When you send a message",
      body: "The conversation's latest messages and mood tags go to our server and the AI model it runs, with your intentions, memory notes, chosen perspective, the time of day and any dream you are discussing. A message over the free limit is still sent for a safety check. None of this is stored or logged.",
    },
    {
      heading: "When you ask about a dream",
      body: "The dream and its details are sent in the same way, with your intentions, memory notes and a short summary of your recent patterns. None of this is stored or logged.",
    },
    {
      heading: "On our server",
      body: "We keep your email address, a hash of your password and your active sign-ins until you delete your account, and codes and request counts for about a day at most. Our mail provider sends you the codes. Daily totals of reported replies and safety referrals aren't linked to anyone. The server sees your network address and which audio you fetch.",
    },
    {
      heading: "Crash reports and payments",
      body: "When something goes wrong, Google's Firebase Crashlytics receives technical details of the error and your phone, with an installation ID. It never receives your writing. Your app store handles payments, so we never see your card.",
    },
    {
      heading: "Your choices",
      body: "From Profile you can export everything, delete your chats or delete your account. Deleting your account erases it from our server and this phone. An export isn't encrypted, and stays wherever you save it.",
    },
  ],
};

export const NOT_MEDICAL_NOTICE: LegalText = {
  icon: "information-circle",
  title: "Not medical care",
  summary:
    "Stillmere is a place to reflect and rest. It doesn't diagnose or treat any condition.",
  sections: [
    {
      heading: "The companion is an AI",
      body: "It isn't a person or a clinician, and it can be wrong. Dream reflections are ideas to consider, not facts about you.",
    },
    {
      heading: "Talk to a professional",
      body: "If you are worried about your health, mood or sleep, speak to a doctor or another qualified professional. Don't start, stop or change medication because of anything here.",
    },
    {
      heading: "In an emergency",
      body: "Stillmere can't help in an emergency, and nobody is watching your conversations. If you or someone else could be in danger, call your local emergency number now.",
    },
  ],
};
