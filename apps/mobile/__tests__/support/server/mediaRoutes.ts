import { createErrorResponse } from "./responses";

const AUDIO_SIZE_BYTES = 2000;

const CAPTIONS = {
  cues: [
    { startSec: 2, endSec: 5, text: "Let your shoulders drop." },
    { startSec: 20, endSec: 24, text: "Notice the next breath." },
  ],
};

export function createMeditation(title, category, overrides = {}) {
  const id = title.toLowerCase().replaceAll(" ", "-");
  const version = overrides.version ?? 1;
  const isGuided = category !== "soundscape";
  return {
    id,
    title,
    description: `About ${title}.`,
    category,
    kind: isGuided ? "guided" : "ambient",
    durationSec: isGuided ? 300 : 120,
    audioPath: `audio/${id}.v${version}.m4a`,
    audioSizeBytes: AUDIO_SIZE_BYTES,
    artworkPath: `artwork/${id}.v${version}.webp`,
    captionsPath: isGuided ? `captions/${id}.v${version}.json` : null,
    premium: false,
    version,
    syntheticVoice: isGuided,
    intentions: ["calm"],
    wakeEmotions: [],
    forLowMood: true,
    ...overrides,
  };
}

export const MEDITATIONS = {
  firstLight: createMeditation("First Light", "morning"),
  setAnIntention: createMeditation("Set an Intention", "morning", {
    premium: true,
    intentions: ["focus"],
    wakeEmotions: ["joy"],
    forLowMood: false,
  }),
  threeMinuteReset: createMeditation("Three-Minute Reset", "focus", { durationSec: 180 }),
  leavingTheDay: createMeditation("Leaving the Day", "unwind"),
  driftingOff: createMeditation("Drifting Off", "sleep", { intentions: ["sleep"] }),
  rainOnTheLake: createMeditation("Rain on the Lake", "soundscape"),
};

export function createMediaRoutes() {
  const meditationsById = new Map(
    Object.values(MEDITATIONS).map((meditation) => [meditation.id, meditation]),
  );

  function serveFile({ query: { path } }) {
    for (const meditation of meditationsById.values()) {
      if (path === meditation.artworkPath) return new Response("artwork");
      if (path === meditation.captionsPath) return Response.json(CAPTIONS);
      if (path === meditation.audioPath)
        return new Response("a".repeat(meditation.audioSizeBytes));
    }
    return createErrorResponse(404, "not_found");
  }

  return {
    handlers: {
      "GET /media/catalogue": () =>
        Response.json({ meditations: [...meditationsById.values()] }),
      "GET /media/file": serveFile,
    },
    publishMeditation: (meditation) => meditationsById.set(meditation.id, meditation),
    withdrawMeditation: (meditation) => meditationsById.delete(meditation.id),
  };
}
