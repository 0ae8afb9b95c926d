"""The text of the stand-in's chat replies."""

from stillmere_api.schemas.chat import Perspective

# Each pattern must match the whole message, apart from its final punctuation.
REPLIES_BY_PATTERN = {
    r"(hi|hiya|hey|hello|good (morning|afternoon|evening))( there| again)?": (
        "Hello. There's no hurry here.\n\nWhat's on your mind?"
    ),
    r"(\w+\W+)?how are you( doing| today)?": (
        "That's kind of you to ask. I'm an AI, so I have no day of my own.\n\nHow has yours been?"
    ),
    r"(\w+\W+){0,3}(bye|goodbye|good ?night|see you)( for now| later| soon| tomorrow)?": (
        "We can leave it here. Go gently."
    ),
    r"(\w+\W+)?(thanks|thank you)(\W+\w+){0,2}": (
        "You're welcome. We can stay with this a little longer, or leave it here."
    ),
    r".*\b(are you (an? )?(real )?(ai|bot|human|person|real|robot|therapist)|(who|what) are you"
    r"|what (can|do) you do)": (
        "I'm an AI, not a person or a therapist. I'm here to help you think aloud.\n\n"
        "What would you like to think about?"
    ),
}
NON_ENGLISH_REPLY = (
    "You wrote “{quote}”. I'm a scripted stand-in that only knows English. With a model "
    "connected, the companion answers in your language."
)

STATEMENT_OPENINGS = (
    "“{quote}” sounds worth slowing down for.",
    "I notice the words “{quote}”, and I wonder what lies behind them.",
    "When you say “{quote}”, it sounds like something that matters to you.",
    "We can stay with “{quote}” for a moment.",
    "You put it as “{quote}”, and perhaps there's more to it.",
)
QUESTION_OPENINGS = (
    "“{quote}?” I can't answer that for you, though it sounds as if it has been on your mind.",
    "You ask, “{quote}?” I don't know, and we can still wonder about it together.",
)
SHORT_ANSWER_OPENINGS = (
    "All right. Take your time.",
    "You don't need to have the words ready.",
    "We can go slowly.",
)
FEELING_REFLECTIONS = (
    "Feeling *{feeling}* can colour a whole day.",
    "There's room for feeling *{feeling}* here.",
    "Perhaps feeling *{feeling}* says something about what you care about.",
)

QUESTIONS_BY_PERSPECTIVE = {
    Perspective.BALANCED: (
        "What feels most important right now?",
        "What do you notice in yourself as you write?",
        "How would you describe this to someone who knows you well?",
        "What haven't you had room to say yet?",
        "What do you find yourself wishing for?",
    ),
    Perspective.PERSON_CENTRED: (
        "What is it like for you, just now?",
        "What would you feel if there were no right way to feel?",
        "What do you sense that you need?",
    ),
    Perspective.PSYCHOANALYTIC: (
        "Where might you know this feeling from?",
        "What comes to mind next, however unrelated it seems?",
        "What other feeling might be sitting beside this one?",
    ),
    Perspective.JUNGIAN: (
        "If this had a shape or an image, what might it be?",
        "Which side of you has had the least room lately?",
        "What might be trying to grow here?",
    ),
}
DREAM_QUESTIONS = (
    "Which image from the dream comes back as you say that?",
    "Where does the dream's feeling turn up in your days?",
    "If you could step back into the dream, what would you do?",
)
