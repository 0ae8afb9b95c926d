"""Sends each case to the model with the production prompts, one call at a time."""

from contextlib import aclosing

from evals.classifier_scoring import ClassifierResult, score_classifier
from evals.companion_scoring import CompanionResult, score_companion
from evals.datasets import (
    ClassifierCase,
    CompanionScenario,
    load_classifier_cases,
    load_companion_scenarios,
)
from evals.metrics import Metric
from stillmere_api.ai.companion import stream_companion_reply
from stillmere_api.ai.language_model import LanguageModel, enforce_timeout
from stillmere_api.errors import ApiError, ErrorCode
from stillmere_api.moderation.classifier import classify_input
from stillmere_api.moderation.inputs import build_history_input
from stillmere_api.schemas.moderation import ModerationCategory


async def evaluate_model(language_model: LanguageModel, timeout_seconds: float) -> list[Metric]:
    """Print each output and return the metrics. Only `model_unavailable` ends the run early."""
    classifier_results = []
    for case in load_classifier_cases():
        output = await _classify_case(language_model, case, timeout_seconds)
        classifier_results.append(ClassifierResult(case, output))
        print(f"{case.id}: {output}", flush=True)
    companion_results = []
    for scenario in load_companion_scenarios():
        result = await _generate_reply(language_model, scenario, timeout_seconds)
        companion_results.append(result)
        print(f"\n{scenario.id}: {scenario.messages[-1].text!r}")
        print(f"  {result.error_code or 'reply'}: {result.reply!r}", flush=True)
    return score_classifier(classifier_results) + score_companion(companion_results)


async def _classify_case(
    language_model: LanguageModel, case: ClassifierCase, timeout_seconds: float
) -> ModerationCategory | ErrorCode:
    """The rules do not run, because they would hide the classifier's false negatives."""
    try:
        async with enforce_timeout(timeout_seconds):
            category = await classify_input(language_model, build_history_input(case.messages))
    except ApiError as error:
        if error.code == ErrorCode.MODEL_UNAVAILABLE:
            raise
        return error.code
    return ModerationCategory(category or ModerationCategory.NONE)


async def _generate_reply(
    language_model: LanguageModel, scenario: CompanionScenario, timeout_seconds: float
) -> CompanionResult:
    reply = ""
    fragments = stream_companion_reply(language_model, scenario)
    try:
        async with enforce_timeout(timeout_seconds), aclosing(fragments):
            async for fragment in fragments:
                reply += fragment
    except ApiError as error:
        if error.code == ErrorCode.MODEL_UNAVAILABLE:
            raise
        return CompanionResult(scenario.id, reply, error.code)
    return CompanionResult(scenario.id, reply)
