import asyncio
import re
from datetime import UTC, datetime, timedelta

from stillmere_api.moderation.classifier import Classification

BLOCK_FOREVER = object()
INTERPRETATION = {
    "symbols": [{"symbol": "Water", "reflection": "It may stand for a rising feeling."}],
    "themes": ["Being overwhelmed"],
    "wakingLinks": "Something may be building up.",
    "questions": ["What is rising?"],
}


class FakeClock:
    def __init__(self):
        self._now = datetime(2027, 1, 15, 12, tzinfo=UTC)

    def __call__(self):
        return self._now

    def advance(self, **duration):
        self._now += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.sent = []
        self.error = None

    async def send_mail(self, mail):
        if self.error:
            raise self.error
        self.sent.append(mail)

    def find_last_code(self):
        match = re.search(r"\b\d{6}\b", self.sent[-1].body)
        return match and match[0]


class FakeLanguageModel:
    """Plays back steps: a result, an exception, a coroutine function or BLOCK_FOREVER."""

    def __init__(self):
        self.reply_steps = ["That sounds", " heavy."]
        self.classification = "none"
        self.interpretation_steps = [INTERPRETATION]
        self.reply_prompts = []
        self.classifier_prompts = []
        self.dream_prompts = []
        self.blocked = asyncio.Event()
        self.cancelled = asyncio.Event()

    async def stream_text(self, messages):
        self.reply_prompts.append(messages)
        for step in self.reply_steps:
            yield await self._run_step(step)

    async def generate_object(self, messages, output_type, **_):
        if output_type is Classification:
            self.classifier_prompts.append(messages)
            return Classification(category=await self._run_step(self.classification))
        self.dream_prompts.append(messages)
        return output_type.model_validate(await self._run_step(self.interpretation_steps.pop(0)))

    async def aclose(self):
        """The fake holds no resources."""

    async def _run_step(self, step):
        if isinstance(step, Exception):
            raise step
        if callable(step):
            return await step()
        if step is BLOCK_FOREVER:
            self.blocked.set()
            try:
                await asyncio.Future()
            finally:
                self.cancelled.set()
        return step
