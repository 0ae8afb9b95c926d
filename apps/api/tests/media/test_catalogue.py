import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from stillmere_api.media.catalogue import CatalogueEntry, parse_catalogue, read_catalogue
from stillmere_api.media.errors import MediaError
from tests.support.media import FREE_IDS

FIELD_NAMES = [field.alias for field in CatalogueEntry.model_fields.values()]
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda values: st.lists(values) | st.dictionaries(st.text(), values),
    max_leaves=4,
)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"category": "evening"}, r"dawn: category: Input should be .* \(got 'evening'\)"),
        ({"title": "  "}, "dawn: title: String should have at least 1 character"),
        ({"premuim": True}, "dawn: premuim: Extra inputs are not permitted"),
        ({"id": None}, r"meditations\[0\]: id: Input should be a valid string"),
        ({"id": "noon"}, "noon: id is used by 2 entries"),
        ({"kind": "ambient"}, "dawn: category focus requires kind guided"),
        ({"audioPath": "../dawn.flac"}, "dawn: audioPath: path must be relative"),
        ({"audioPath": "/audio/dawn.flac"}, "dawn: audioPath: path must be relative"),
        ({"audioPath": "audio\\dawn.flac"}, "dawn: audioPath: path must be relative"),
        ({"audioPath": "audio/\0.flac"}, "dawn: audioPath: path must not contain control"),
        ({"artworkPath": "artwork/dawn"}, "dawn: artworkPath: extension must be one of"),
        (
            {"category": "soundscape", "kind": "ambient", "audioPath": "rain.mp3"},
            "dawn: kind ambient requires .m4a or .flac",
        ),
    ],
)
def test_invalid_entry_is_named_with_its_field(storage, fields, expected_message):
    storage.edit_entry(0, **fields)

    with pytest.raises(MediaError, match=expected_message):
        read_catalogue(storage.directory)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "invalid JSON: .* line 1 column 1"),
        (b'{\n"meditations": [],}', "invalid JSON: .* line 2"),
        (b'{"meditations": [{"premium": true, "premium": false}]}', "'premium' is repeated"),
        (b"[]", "expected exactly"),
        (b'{"meditations": [], "drafts": []}', "expected exactly"),
        ('{"meditations": ["é"]}'.encode("cp1252"), "save as UTF-8"),
    ],
)
def test_unreadable_file_is_reported_with_its_cause(storage, content, expected_message):
    storage.catalogue_file.write_bytes(content)

    with pytest.raises(MediaError, match=expected_message):
        read_catalogue(storage.directory)


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_catalogue_saved_on_windows_is_read_unchanged(storage, encoding):
    expected_entry = storage.update_meditation("dawn", title="Night’s End")
    source = storage.catalogue_file.read_text("utf-8")
    storage.catalogue_file.write_text(source, encoding, newline="\r\n")

    entries = read_catalogue(storage.directory)

    assert entries[0] == expected_entry


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow])
@given(field_name=st.sampled_from(FIELD_NAMES), value=JSON_VALUES)
def test_no_entry_is_dropped_without_a_problem(storage, tmp_path, field_name, value):
    document = json.loads(storage.catalogue_file.read_bytes())
    document["meditations"][0][field_name] = value
    (tmp_path / "catalogue.json").write_text(json.dumps(document))

    catalogue = parse_catalogue(tmp_path)

    assert len(catalogue.entries) == len(FREE_IDS) or catalogue.problems
