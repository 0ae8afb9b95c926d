"""Schema of rules.json. docs/safety.md defines each field and the pattern syntax."""

from importlib.resources import files
from typing import Literal

from pydantic import BaseModel

CrisisCategory = Literal["self_harm", "violence"]


class Rule(BaseModel):
    example: str
    pattern: str


class WeightedRule(Rule):
    weight: int


class CrisisGroup(BaseModel):
    name: str
    category: CrisisCategory
    narration_threshold: int | None
    rules: list[WeightedRule]


class ExclusionGroup(BaseModel):
    name: str
    rules: list[Rule]


class NarrationRules(BaseModel):
    cues: list[WeightedRule]
    start: WeightedRule
    ends: list[Rule]
    waking_sentence: Rule


class RuleSet(BaseModel):
    minimum_score: int
    groups: list[CrisisGroup]
    exclusions: list[ExclusionGroup]
    narration: NarrationRules
    terms: dict[str, list[str]]
    ignored_words: list[str]
    spellings: dict[str, str]

    def list_rules(self) -> list[Rule]:
        return [
            *(rule for group in self.groups for rule in group.rules),
            *(rule for group in self.exclusions for rule in group.rules),
            *self.narration.cues,
            self.narration.start,
            *self.narration.ends,
            self.narration.waking_sentence,
        ]


RULE_SET = RuleSet.model_validate_json(
    files("stillmere_api.moderation").joinpath("rules.json").read_bytes()
)
