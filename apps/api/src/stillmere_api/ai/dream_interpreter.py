from collections.abc import Sequence

from stillmere_api.ai.language_model import LanguageModel, PromptMessage
from stillmere_api.ai.prompts import encode_prompt_data, read_prompt
from stillmere_api.ai.symbol_guide import SymbolEntry, find_symbol_entries
from stillmere_api.errors import ApiError, ErrorCode
from stillmere_api.schemas.dreams import DreamInterpretation, InterpretDreamRequest

_SYSTEM_PROMPT = read_prompt("dream.txt")
_TEMPERATURE = 0.6
_PROMPT_ENTRY_COUNT = 6


async def generate_interpretation(
    language_model: LanguageModel, request: InterpretDreamRequest
) -> DreamInterpretation:
    """Ask the model, and once more if its output is invalid. This does not moderate."""
    dream_text = "\n".join([request.title, request.description, *request.tags])
    prompt = _build_prompt(request, find_symbol_entries(dream_text)[:_PROMPT_ENTRY_COUNT])

    async def request_output() -> DreamInterpretation:
        return await language_model.generate_object(
            prompt, DreamInterpretation, temperature=_TEMPERATURE
        )

    try:
        return await request_output()
    except ApiError as error:
        if error.code != ErrorCode.MODEL_OUTPUT_INVALID:
            raise
    return await request_output()


def _build_prompt(
    request: InterpretDreamRequest, entries: Sequence[SymbolEntry]
) -> list[PromptMessage]:
    data = {
        "symbolGuide": [
            {
                "name": entry.name,
                "psychoanalytic": entry.psychoanalytic,
                "analytical": entry.analytical,
                "modern": entry.modern,
                "question": entry.question,
            }
            for entry in entries
        ],
        "lifeContext": request.life_context,
        "recentPatterns": request.pattern_summary,
        "memoryNotes": request.memory_notes,
        "intentions": request.intentions_summary,
        "dream": request.model_dump(
            include={"title", "description", "wake_emotion", "recurring", "tags"}
        ),
    }
    return [
        PromptMessage(role="system", content=_SYSTEM_PROMPT),
        PromptMessage(role="user", content=encode_prompt_data(data)),
    ]
