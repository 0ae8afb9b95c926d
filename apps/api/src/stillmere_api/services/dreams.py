import time
from dataclasses import dataclass

from stillmere_api.ai.dream_interpreter import generate_interpretation
from stillmere_api.ai.language_model import LanguageModel, enforce_timeout
from stillmere_api.moderation.inputs import build_dream_input
from stillmere_api.schemas.dreams import DreamInterpretation, FlaggedDream, InterpretDreamRequest
from stillmere_api.services.safety import SafetyService


@dataclass(frozen=True)
class DreamService:
    language_model: LanguageModel
    safety: SafetyService
    timeout_seconds: float

    async def interpret_dream(
        self, request: InterpretDreamRequest
    ) -> DreamInterpretation | FlaggedDream:
        """Moderation, generation and its retry share one `timeout_seconds`."""
        deadline = time.monotonic() + self.timeout_seconds
        if await self.safety.moderate_input(build_dream_input(request)):
            return FlaggedDream(flagged=True)
        async with enforce_timeout(deadline - time.monotonic()):
            return await generate_interpretation(self.language_model, request)
