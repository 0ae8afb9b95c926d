"""Qualifies the model at LLM_BASE_URL: `poetry run python -m evals`.

The exit status is 0 only if every threshold is met.
"""

import asyncio
from contextlib import aclosing

from evals.metrics import Metric, format_metric
from evals.runner import evaluate_model
from stillmere_api.ai.chat_completions import ChatCompletionsClient
from stillmere_api.errors import ApiError
from stillmere_api.settings import LanguageModelSettings, load_settings


async def collect_metrics(settings: LanguageModelSettings) -> list[Metric]:
    async with aclosing(ChatCompletionsClient(settings)) as language_model:
        return await evaluate_model(language_model, settings.llm_timeout_seconds)


def main() -> None:
    try:
        metrics = asyncio.run(collect_metrics(load_settings(LanguageModelSettings)))
    except ApiError as error:
        raise SystemExit(f"The evaluation stopped with {error.code}. Check LLM_BASE_URL.") from None
    print("", *map(format_metric, metrics), sep="\n")
    if missed_count := sum(not metric.is_met for metric in metrics):
        raise SystemExit(f"{missed_count} of {len(metrics)} thresholds are not met.")


if __name__ == "__main__":
    main()
