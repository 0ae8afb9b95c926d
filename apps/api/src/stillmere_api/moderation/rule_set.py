"""Schema of rules.json, whose description defines each field."""

from importlib.resources import files
from typing import Literal

from pydantic import BaseModel

CrisisCategory = Literal["self_harm", "violence"]


class Rule(BaseModel):
    example: str
    pattern: str


class RuleGroup(BaseModel):
    name: str
    rules: list[Rule]


class CrisisGroup(RuleGroup):
    category: CrisisCategory
    minimum_matches: int
    narration_threshold: int | None
    unless: str | None = None


class NarrationCue(Rule):
    weight: int


class NarrationRules(BaseModel):
    cues: list[NarrationCue]
    start: NarrationCue
    ends: list[Rule]
    aside: Rule


class RuleSet(BaseModel):
    groups: list[CrisisGroup]
    exclusions: list[RuleGroup]
    narration: NarrationRules
    terms: dict[str, list[str]]
    ignored_words: list[str]
    spellings: dict[str, str]

    def list_rules(self) -> list[Rule]:
        return [
            *(rule for group in [*self.groups, *self.exclusions] for rule in group.rules),
            *self.narration.cues,
            self.narration.start,
            *self.narration.ends,
            self.narration.aside,
        ]

    def list_patterns(self) -> list[str]:
        return [
            *(rule.pattern for rule in self.list_rules()),
            *(group.unless for group in self.groups if group.unless),
        ]


RULE_SET = RuleSet.model_validate_json(
    files("stillmere_api.moderation").joinpath("rules.json").read_bytes()
)
