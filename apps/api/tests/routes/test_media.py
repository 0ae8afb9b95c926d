import pytest

from tests.support.api import get_error
from tests.support.media import FREE_IDS, build_flac

AUDIO_URL = "/media/file?path=audio/dawn.v1.flac"
AUDIO_BYTES = build_flac(60)
URLS = ["/media/catalogue", AUDIO_URL]


@pytest.fixture
def settings_overrides(storage):
    return {"media_directory": storage.directory}


@pytest.mark.parametrize(
    ("method", "url"), [("GET", "/media/catalogue"), ("GET", AUDIO_URL), ("HEAD", AUDIO_URL)]
)
async def test_media_requires_a_token(client, method, url):
    response = await client.request(method, url)

    assert response.status_code == 401


async def test_catalogue_lists_meditations_in_file_order(signed_in_client):
    response = await signed_in_client.get("/media/catalogue")

    assert [entry["id"] for entry in response.json()["meditations"]] == FREE_IDS


async def test_published_change_is_served_without_a_restart(signed_in_client, storage):
    etag = (await signed_in_client.get("/media/catalogue")).headers["ETag"]
    storage.update_meditation("dawn", title="Daybreak")

    response = await signed_in_client.get("/media/catalogue", headers={"If-None-Match": etag})

    assert response.json()["meditations"][0]["title"] == "Daybreak"


async def test_catalogue_that_never_loaded_is_unavailable(signed_in_client, storage):
    storage.catalogue_file.unlink()

    response = await signed_in_client.get("/media/catalogue")

    assert get_error(response) == (503, "media_unavailable")


@pytest.mark.parametrize("url", URLS)
@pytest.mark.parametrize("template", ["{}", "W/{}", '"other", {}', "*"])
async def test_matching_etag_returns_not_modified(signed_in_client, url, template):
    etag = (await signed_in_client.get(url)).headers["ETag"]

    response = await signed_in_client.get(url, headers={"If-None-Match": template.format(etag)})

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)


@pytest.mark.parametrize("url", URLS)
async def test_media_is_excluded_from_shared_caches(signed_in_client, url):
    response = await signed_in_client.get(url)

    assert response.headers["Cache-Control"] == "private, no-cache"


@pytest.mark.parametrize(
    ("path", "expected_type"),
    [
        ("audio/dawn.v1.flac", "audio/flac"),
        ("artwork/dawn.v1.webp", "image/webp"),
        ("captions/dawn.v1.json", "application/json"),
    ],
)
async def test_file_is_served_with_its_type(signed_in_client, storage, path, expected_type):
    response = await signed_in_client.get("/media/file", params={"path": path})

    assert response.headers["Content-Type"] == expected_type
    assert response.content == (storage.directory / path).read_bytes()


async def test_head_returns_the_length_and_range_support(signed_in_client):
    response = await signed_in_client.head(AUDIO_URL)

    assert response.headers["Content-Length"] == str(len(AUDIO_BYTES))
    assert response.headers["Accept-Ranges"] == "bytes"


@pytest.mark.parametrize(
    ("byte_range", "start", "end"), [("0-3", 0, 3), ("10-", 10, 41), ("-30", 12, 41)]
)
async def test_range_returns_partial_content(signed_in_client, byte_range, start, end):
    response = await signed_in_client.get(AUDIO_URL, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (206, AUDIO_BYTES[start : end + 1])
    assert response.headers["Content-Range"] == f"bytes {start}-{end}/42"


@pytest.mark.parametrize("byte_range", ["bytes=42-", "bytes=9-2", "start"])
async def test_invalid_range_returns_an_api_error(signed_in_client, byte_range):
    response = await signed_in_client.get(AUDIO_URL, headers={"Range": byte_range})

    assert get_error(response) == (416, "request_invalid")
    assert response.headers["Content-Range"] == "bytes */42"


@pytest.mark.parametrize(
    "path", ["catalogue.json", "../default.flac", "audio/../audio/dawn.v1.flac", "audio", "", "\0"]
)
async def test_path_outside_the_catalogue_is_not_found(signed_in_client, path):
    response = await signed_in_client.get("/media/file", params={"path": path})

    assert get_error(response) == (404, "not_found")


async def test_replaced_version_is_not_found(signed_in_client, storage):
    storage.update_meditation("dawn", title="Daybreak")

    response = await signed_in_client.get(AUDIO_URL)

    assert response.status_code == 404


async def test_file_missing_from_storage_is_not_found(signed_in_client, storage):
    (storage.directory / "audio/dawn.v1.flac").unlink()

    response = await signed_in_client.get(AUDIO_URL)

    assert response.status_code == 404
