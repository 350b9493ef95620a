import pytest

from tests.image_service.scripted_service import ScriptedImageService


@pytest.fixture
def image_service():
    return ScriptedImageService()


@pytest.fixture
def image_client(image_service, settings):
    return image_service.create_client(settings)
