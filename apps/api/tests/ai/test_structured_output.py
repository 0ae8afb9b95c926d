import json
import re

import pytest

from stillmere_api.errors import ApiError
from stillmere_api.schemas.dreams import DreamInterpretation
from tests.support.fakes import INTERPRETATION
from tests.support.model_server import encode_completion


def encode_interpretation(finish_reason="stop", **fields):
    return encode_completion(json.dumps(INTERPRETATION | fields), finish_reason)


async def request_interpretation(client):
    return await client.generate_object([], DreamInterpretation, temperature=0)


async def test_valid_output_is_parsed(model_client, model_server):
    model_server.completion = encode_interpretation()

    interpretation = await request_interpretation(model_client)

    assert interpretation.model_dump() == INTERPRETATION


async def test_request_contains_the_json_schema(model_client, model_server):
    model_server.completion = encode_interpretation()

    await request_interpretation(model_client)

    schema = model_server.bodies[0]["response_format"]["json_schema"]["schema"]
    assert schema["required"] == ["symbols", "themes", "wakingLinks", "questions"]


def test_schema_lengths_fit_the_llama_cpp_grammar():
    schema = json.dumps(DreamInterpretation.model_json_schema())

    max_lengths = [int(length) for length in re.findall(r'"maxLength": (\d+)', schema)]

    assert max(max_lengths) < 2000


@pytest.mark.parametrize(
    "completion",
    [
        b"<html>",
        b"{}",
        encode_completion(None),
        encode_completion("I cannot do that."),
        encode_interpretation("length"),
        encode_interpretation(symbols=[]),
        encode_interpretation(themes=[" "]),
        encode_interpretation(wakingLinks="\n"),
        encode_interpretation(questions=[]),
    ],
)
async def test_incomplete_output_is_invalid(model_client, model_server, completion):
    model_server.completion = completion

    with pytest.raises(ApiError, match="model_output_invalid"):
        await request_interpretation(model_client)
