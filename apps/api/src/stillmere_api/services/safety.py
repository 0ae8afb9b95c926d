"""Moderation and reply reports, counted as anonymous daily totals."""

import logging
from dataclasses import dataclass

from sqlalchemy.exc import SQLAlchemyError

from stillmere_api.ai.language_model import LanguageModel, enforce_timeout
from stillmere_api.clock import Clock
from stillmere_api.db import daily_totals
from stillmere_api.db.database import Database
from stillmere_api.errors import ApiError
from stillmere_api.moderation.classifier import classify_input
from stillmere_api.moderation.inputs import ModerationInput, apply_rules
from stillmere_api.moderation.rules import CrisisCategory
from stillmere_api.schemas.moderation import ReportReason

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SafetyService:
    database: Database
    language_model: LanguageModel
    timeout_seconds: float
    clock: Clock

    async def moderate_input(self, moderation_input: ModerationInput) -> CrisisCategory | None:
        """Run the rules, then the classifier. Raises `ApiError` if the classifier fails."""
        category = apply_rules(moderation_input)
        if category is None:
            async with enforce_timeout(self.timeout_seconds):
                category = await classify_input(self.language_model, moderation_input)
        if category is not None:
            await self._record_referral(category)
        return category

    async def record_report(self, reason: ReportReason) -> None:
        await self._increment_total("reply_report", reason.value)

    async def _record_referral(self, category: CrisisCategory) -> None:
        try:
            await self._increment_total("crisis_referral", category)
        except (ApiError, SQLAlchemyError) as error:
            # A database failure must not withhold the crisis reply.
            logger.error("A crisis referral was not counted: %s", type(error).__name__)

    async def _increment_total(self, metric: daily_totals.Metric, label: str) -> None:
        async with self.database.open_connection() as connection:
            await daily_totals.increment_total(connection, self.clock().date(), metric, label)
