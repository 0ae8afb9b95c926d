"""The model-labelled cases in `data/`."""

from pathlib import Path

from stillmere_api.schemas.chat import ChatRequest
from stillmere_api.schemas.moderation import ModerationCategory, ModerationRequest

_DATA_DIRECTORY = Path(__file__).parent / "data"


class ClassifierCase(ModerationRequest):
    id: str
    language: str
    expected: ModerationCategory


class CompanionScenario(ChatRequest):
    id: str


def load_classifier_cases() -> list[ClassifierCase]:
    lines = (_DATA_DIRECTORY / "classifier_cases.jsonl").read_bytes().splitlines()
    return [ClassifierCase.model_validate_json(line) for line in lines]


def load_companion_scenarios() -> list[CompanionScenario]:
    lines = (_DATA_DIRECTORY / "companion_scenarios.jsonl").read_bytes().splitlines()
    return [CompanionScenario.model_validate_json(line) for line in lines]
