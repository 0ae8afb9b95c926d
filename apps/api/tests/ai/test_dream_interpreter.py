import json

from stillmere_api.ai.dream_interpreter import generate_interpretation
from stillmere_api.ai.symbol_guide import find_symbol_entries
from stillmere_api.schemas.dreams import InterpretDreamRequest
from tests.support.api import build_dream_body
from tests.support.fakes import INTERPRETATION


async def interpret_dream(language_model, **fields):
    request = InterpretDreamRequest.model_validate(build_dream_body(**fields))
    return await generate_interpretation(language_model, request)


def parse_prompt_data(language_model):
    return json.loads(language_model.dream_prompts[0][-1]["content"])


async def test_prompt_contains_the_matching_guide_entries(language_model):
    [entry] = find_symbol_entries("snake")

    await interpret_dream(language_model, title="", description="There was a very long snake.")

    [prompt_entry] = parse_prompt_data(language_model)["symbolGuide"]
    assert (prompt_entry["name"], prompt_entry["modern"]) == (entry.name, entry.modern)


async def test_prompt_contains_the_waking_context(language_model):
    await interpret_dream(
        language_model,
        lifeContext="A new job",
        patternSummary="Often fear",
        intentionsSummary="sleep",
        memoryNotes=["I moved in May"],
    )

    data = parse_prompt_data(language_model)
    del data["symbolGuide"]
    assert data == {
        "lifeContext": "A new job",
        "recentPatterns": "Often fear",
        "intentions": "sleep",
        "memoryNotes": ["I moved in May"],
        "dream": build_dream_body(),
    }


async def test_prompt_describes_every_output_field(language_model):
    await interpret_dream(language_model)

    system_prompt = language_model.dream_prompts[0][0]["content"]
    assert all(f'"{field}"' in system_prompt for field in [*INTERPRETATION, "symbol", "reflection"])


async def test_prompt_contains_at_most_six_guide_entries(language_model):
    description = "A dog, a cat, a horse, a wolf, a bear, a spider and a snake."

    await interpret_dream(language_model, description=description)

    assert len(parse_prompt_data(language_model)["symbolGuide"]) == 6
