import pytest

from tests.support.media import MediaStorage


@pytest.fixture
def storage(tmp_path):
    return MediaStorage(tmp_path)
