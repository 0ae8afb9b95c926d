from collections.abc import AsyncGenerator
from contextlib import aclosing

from fastapi import APIRouter, Depends, Response
from sse_starlette import EventSourceResponse

from stillmere_api.moderation.inputs import build_history_input
from stillmere_api.routes.dependencies import ServicesDependency, limit_ai_calls
from stillmere_api.routes.responses import ResponseDeclarations, describe_errors
from stillmere_api.schemas.chat import ChatRequest
from stillmere_api.schemas.chat_events import ChatEvent
from stillmere_api.schemas.moderation import (
    ModerationCategory,
    ModerationRequest,
    ModerationResult,
    ReportRequest,
)

# Lets replies finish after SIGTERM, within the 30 s that orchestrators allow by default.
_SHUTDOWN_GRACE_SECONDS = 25
_EVENT_STREAM_RESPONSE: ResponseDeclarations = {
    200: {"content": {"text/event-stream": {"schema": {"$ref": "#/components/schemas/ChatEvent"}}}}
}

router = APIRouter(
    prefix="/chat",
    tags=["chat"],
    dependencies=[Depends(limit_ai_calls)],
    responses=describe_errors(401, 422, 429),
)


@router.post(
    "", response_model=ChatEvent, response_class=Response, responses=_EVENT_STREAM_RESPONSE
)
async def stream_chat(body: ChatRequest, services: ServicesDependency) -> EventSourceResponse:
    """Moderate the user's latest turn, then stream the reply. A model failure is an event."""

    async def serialize_events() -> AsyncGenerator[str, None]:
        async with aclosing(services.chat.stream_events(body)) as events:
            async for event in events:
                yield event.model_dump_json()

    return EventSourceResponse(serialize_events(), shutdown_grace_period=_SHUTDOWN_GRACE_SECONDS)


@router.post("/moderate", responses=describe_errors(502, 504))
async def moderate_chat(body: ModerationRequest, services: ServicesDependency) -> ModerationResult:
    """Moderate the user's latest turn without generating a reply."""
    category = await services.safety.moderate_input(build_history_input(body.messages))
    return ModerationResult(category=ModerationCategory(category or ModerationCategory.NONE))


@router.post("/reports", status_code=204)
async def report_reply(body: ReportRequest, services: ServicesDependency) -> None:
    """Add one to the day's total for `reasonCode`. No text or user id is stored."""
    await services.safety.record_report(body.reason_code)
