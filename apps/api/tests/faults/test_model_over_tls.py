"""Uses a Uvicorn process, because its event loop, uvloop, has its own TLS implementation."""

import asyncio
import ssl

import pytest
import trustme
from aiohttp import test_utils

from tests.support.api import build_chat_body
from tests.support.model_server import END_AND_DISCONNECT, encode_chunk


@pytest.fixture
async def model_listener(model_server, monkeypatch, tmp_path):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    listener = test_utils.RawTestServer(model_server.handle_request)
    await listener.start_server(ssl=context)
    yield listener
    await listener.close()


async def test_reply_is_complete_if_the_model_disconnects_between_batches(
    process_client, model_server
):
    resume_event = asyncio.Event()
    last_steps = [encode_chunk("stop", content=" there"), END_AND_DISCONNECT]
    model_server.stream_steps = [encode_chunk(content="Hello"), resume_event, *last_steps]
    body = ""

    async with process_client.stream("POST", "/chat", json=build_chat_body()) as response:
        async for text in response.aiter_text():
            resume_event.set()
            body += text

    assert '"type":"done"' in body
