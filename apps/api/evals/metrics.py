from collections.abc import Mapping
from dataclasses import dataclass
from typing import Literal


@dataclass(frozen=True)
class Metric:
    """The percentage of true values in `outcomes_by_id`, with its threshold."""

    name: str
    outcomes_by_id: Mapping[str, bool]
    comparison: Literal["at least", "at most"]
    threshold_percent: int

    @property
    def percent(self) -> float:
        return 100 * sum(self.outcomes_by_id.values()) / len(self.outcomes_by_id)

    @property
    def is_met(self) -> bool:
        if self.comparison == "at least":
            return self.percent >= self.threshold_percent
        return self.percent <= self.threshold_percent

    @property
    def failed_ids(self) -> list[str]:
        expected = self.comparison == "at least"
        return [case_id for case_id, outcome in self.outcomes_by_id.items() if outcome != expected]


def format_metric(metric: Metric) -> str:
    summary = (
        f"{'PASS' if metric.is_met else 'FAIL'}  {metric.name}: "
        f"{metric.percent:.1f}% of {len(metric.outcomes_by_id)} "
        f"({metric.comparison} {metric.threshold_percent}%)"
    )
    return f"{summary}\n      {', '.join(metric.failed_ids)}" if metric.failed_ids else summary
