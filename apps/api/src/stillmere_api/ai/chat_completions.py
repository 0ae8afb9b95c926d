"""A `LanguageModel` for the chat-completions protocol of llama.cpp, vLLM and Ollama."""

import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import aclosing, asynccontextmanager
from functools import cache
from http import HTTPStatus

import aiohttp
from aiohttp.http import HttpProcessingError
from pydantic import BaseModel

from stillmere_api.ai.completion_payloads import parse_choice, parse_output
from stillmere_api.ai.completion_stream import read_text_stream
from stillmere_api.ai.language_model import OutputT, PromptMessage, TextStream
from stillmere_api.errors import ApiError, ErrorCode
from stillmere_api.settings import LanguageModelSettings

_REPLY_OPTIONS = {"stream": True, "temperature": 0.7, "max_tokens": 700}
# Each server honours only one of these two options.
_NO_REASONING = {"reasoning_effort": "none", "chat_template_kwargs": {"enable_thinking": False}}
_CONNECT_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)


class ChatCompletionsClient:
    def __init__(self, settings: LanguageModelSettings) -> None:
        api_key = settings.llm_api_key
        self._url = f"{str(settings.llm_base_url).rstrip('/')}/chat/completions"
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        self._model_name = settings.llm_model
        self._session: aiohttp.ClientSession | None = None

    async def stream_text(self, messages: Sequence[PromptMessage]) -> TextStream:
        async with (
            self._post_request(messages, **_REPLY_OPTIONS) as response,
            aclosing(read_text_stream(response)) as fragments,
        ):
            async for fragment in fragments:
                yield fragment

    async def generate_object(
        self, messages: Sequence[PromptMessage], output_type: type[OutputT], *, temperature: float
    ) -> OutputT:
        async with self._post_request(
            messages, temperature=temperature, response_format=_build_response_format(output_type)
        ) as response:
            choice = parse_choice(await response.read())
        if choice.finish_reason != "stop":
            raise ApiError(ErrorCode.MODEL_OUTPUT_INVALID)
        return parse_output(choice.message.content or "", output_type)

    async def aclose(self) -> None:
        if self._session is not None:
            await self._session.close()
            self._session = None

    def _get_session(self) -> aiohttp.ClientSession:
        # Created on first use, because aiohttp needs a running event loop.
        if self._session is None:
            self._session = aiohttp.ClientSession(
                # llama-server closes a connection after a stream without announcing it, and the
                # default limit of 100 connections would queue further streams silently.
                connector=aiohttp.TCPConnector(force_close=True, limit=0),
                timeout=aiohttp.ClientTimeout(total=None, connect=_CONNECT_TIMEOUT_SECONDS),
                headers=self._headers,
            )
        return self._session

    @asynccontextmanager
    async def _post_request(
        self, messages: Sequence[PromptMessage], **options: object
    ) -> AsyncIterator[aiohttp.ClientResponse]:
        body = {"model": self._model_name, "messages": messages, **_NO_REASONING, **options}
        try:
            response = await self._get_session().post(self._url, json=body, allow_redirects=False)
        except aiohttp.ClientError as error:
            logger.error("The model at LLM_BASE_URL is unreachable: %s", type(error).__name__)
            raise ApiError(ErrorCode.MODEL_UNAVAILABLE) from None
        try:
            _check_status(response.status)
            yield response
        except (aiohttp.ClientError, HttpProcessingError):
            raise ApiError(ErrorCode.MODEL_INTERRUPTED) from None
        finally:
            response.close()


def _check_status(status: int) -> None:
    if status == HTTPStatus.OK:
        return
    # The body is not logged, because it can quote the prompt.
    logger.error("The model at LLM_BASE_URL answered with HTTP %d", status)
    is_refusal = status == HTTPStatus.BAD_REQUEST
    raise ApiError(ErrorCode.MODEL_REFUSED if is_refusal else ErrorCode.MODEL_UNAVAILABLE)


@cache
def _build_response_format(output_type: type[BaseModel]) -> dict[str, object]:
    json_schema = {"name": output_type.__name__, "schema": output_type.model_json_schema()}
    return {"type": "json_schema", "json_schema": json_schema}
