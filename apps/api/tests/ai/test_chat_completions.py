import asyncio
from contextlib import aclosing

import pytest

from stillmere_api.ai.chat_completions import ChatCompletionsClient
from stillmere_api.errors import ApiError
from stillmere_api.settings import LanguageModelSettings
from tests.support.fakes import BLOCK_FOREVER
from tests.support.model_server import DISCONNECT, DONE, encode_chunk, encode_event

PROMPT = [{"role": "user", "content": "Hi"}]
HELLO = encode_chunk(content="Hello")
STOP = encode_chunk("stop")
ERROR = encode_event({"error": {"code": 500, "message": "failure"}})


async def read_reply(client):
    return "".join([text async for text in client.stream_text(PROMPT)])


async def test_request_uses_the_settings(model_client, model_server):
    await read_reply(model_client)

    assert model_server.requests[0].path == "/v1/chat/completions"
    assert model_server.requests[0].headers["Authorization"] == "Bearer test-key"
    assert model_server.bodies[0]["model"] == "test-model"


async def test_request_disables_reasoning_with_both_options(model_client, model_server):
    await read_reply(model_client)

    assert model_server.bodies[0]["reasoning_effort"] == "none"
    assert model_server.bodies[0]["chat_template_kwargs"] == {"enable_thinking": False}


async def test_connection_is_not_reused(model_client, model_server):
    await read_reply(model_client)

    assert model_server.requests[0].headers["Connection"] == "close"


@pytest.mark.parametrize(
    "chunk",
    [
        encode_chunk(role="assistant", content=None),
        encode_event({"choices": [], "usage": {"total_tokens": 3}}),
        encode_chunk(reasoning_content="Thinking"),
        encode_chunk(reasoning="Thinking"),
        b": keep-alive\n\n",
    ],
)
async def test_chunk_without_content_adds_no_text(model_client, model_server, chunk):
    model_server.stream_steps = [chunk, HELLO, STOP]

    assert await read_reply(model_client) == "Hello"


@pytest.mark.parametrize("line_end", [b"\n", b"\r\n"])
async def test_lines_are_split_on_bytes(model_client, model_server, line_end):
    text = "a\u2028b\u0085🌙"
    stream = (encode_chunk(content=text) + STOP).replace(b"\n", line_end)
    model_server.stream_steps = [bytes([byte]) for byte in stream]

    assert await read_reply(model_client) == text


@pytest.mark.parametrize(
    ("final_steps", "expected_code"),
    [
        ([], "model_interrupted"),
        ([DONE], "model_interrupted"),
        ([DISCONNECT], "model_interrupted"),
        ([HELLO[:20], DISCONNECT], "model_interrupted"),
        ([encode_chunk("length"), DONE], "model_interrupted"),
        ([ERROR], "model_interrupted"),
        ([ERROR, STOP, DONE], "model_interrupted"),
        ([encode_chunk("content_filter"), DONE], "model_refused"),
        ([encode_chunk(refusal="No"), STOP], "model_refused"),
        ([b"data: <html>\n\n"], "model_output_invalid"),
        ([b"data: " + b"a" * 5_000_000], "model_interrupted"),
    ],
)
async def test_only_finish_reason_stop_is_success(
    model_client, model_server, final_steps, expected_code
):
    model_server.stream_steps = [HELLO, *final_steps]

    with pytest.raises(ApiError, match=expected_code):
        await read_reply(model_client)


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [(503, "model_unavailable"), (401, "model_unavailable"), (400, "model_refused")],
    ids=["loading", "wrong_key", "context_overflow"],
)
async def test_error_status_is_mapped(model_client, model_server, status, expected_code):
    model_server.status = status

    with pytest.raises(ApiError, match=expected_code):
        await read_reply(model_client)


async def test_unreachable_server_is_unavailable(unused_tcp_port):
    base_url = f"http://127.0.0.1:{unused_tcp_port}/v1"
    settings = LanguageModelSettings(llm_base_url=base_url, llm_model="test-model")

    async with aclosing(ChatCompletionsClient(settings)) as client:
        with pytest.raises(ApiError, match="model_unavailable"):
            await read_reply(client)


async def test_closing_the_stream_disconnects_from_the_server(model_client, model_server):
    model_server.stream_steps = [HELLO, BLOCK_FOREVER]
    stream = model_client.stream_text(PROMPT)
    await anext(stream)
    await model_server.blocked.acquire()

    await stream.aclose()

    assert await asyncio.wait_for(model_server.disconnected.wait(), 60)


async def test_more_than_100_streams_run_concurrently(model_client, model_server):
    model_server.stream_steps = [HELLO, BLOCK_FOREVER]
    streams = [model_client.stream_text(PROMPT) for _ in range(101)]

    first_fragments = [await anext(stream) for stream in streams]
    await asyncio.gather(*(stream.aclose() for stream in streams))

    assert first_fragments == ["Hello"] * 101
