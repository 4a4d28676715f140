import pytest


@pytest.fixture(autouse=True)
def storage_directory(settings, tmp_path):
    """Give each test an empty file storage."""
    settings.MEDIA_ROOT = tmp_path / "storage"
    settings.MEDIA_ROOT.mkdir()
    return settings.MEDIA_ROOT
