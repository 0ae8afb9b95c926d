import pytest
from hypothesis import given
from hypothesis import strategies as st

from stillmere_api.ai.continuation import get_overlap, remove_overlap

REPLY = "It sounds as if the week has worn you down.\n\nWhat would resting look like tonight?"


async def continue_reply(partial_reply, fragments):
    async def stream_fragments():
        for fragment in fragments:
            yield fragment

    texts = [text async for text in remove_overlap(partial_reply, stream_fragments())]
    return partial_reply + "".join(texts)


@given(st.integers(1, len(REPLY)), st.integers(1, 50), st.booleans())
async def test_reply_is_restored_after_any_interruption(index, fragment_length, is_restart):
    partial_reply = REPLY[:index]
    start = 0 if is_restart else partial_reply.rindex(get_overlap(partial_reply))
    offsets = range(start, len(REPLY), fragment_length)
    fragments = [REPLY[offset : offset + fragment_length] for offset in offsets]

    assert await continue_reply(partial_reply, fragments) == REPLY


@pytest.mark.parametrize(
    ("partial_reply", "output", "expected_reply"),
    [
        ("It sounds as if", "you are tired.", "It sounds as if you are tired."),
        ("It sounds as if ", " you are tired.", "It sounds as if you are tired."),
        ("It sounds hard", ", and lonely.", "It sounds hard, and lonely."),
        ("You said", "“stuck”.", "You said “stuck”."),
        ("You feel", "*stuck*.", "You feel *stuck*."),
        ("That is hard.", "\n\nWhat helps?", "That is hard.\n\nWhat helps?"),
        ("听起来", "你很累。", "听起来你很累。"),
        ("What helps?", "", "What helps?"),
    ],
)
async def test_output_without_the_overlap_is_appended(partial_reply, output, expected_reply):
    assert await continue_reply(partial_reply, output) == expected_reply
