"""The client of the external image service."""

import mimetypes
from base64 import b64decode

import httpx

from tintling.config import Settings
from tintling.image_service.connection import ApiConnection
from tintling.image_service.errors import InvalidRequestError
from tintling.image_service.moderation import ModerationClient
from tintling.image_service.schemas import GeneratedImage, ImagesReply, InputImage

# The only size that every service accepts.
SQUARE_IMAGE_SIZE = "1024x1024"


class ImageServiceClient:
    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        timeout_seconds = settings.image_timeout_seconds
        self._model = settings.image_model
        self._connection = ApiConnection(http_client, settings.image_api_url, settings.image_api_key, timeout_seconds)
        moderation_connection = self._connection
        if settings.moderation_api_url and settings.moderation_api_key:
            moderation_connection = ApiConnection(
                http_client, settings.moderation_api_url, settings.moderation_api_key, timeout_seconds
            )
        self.moderation = ModerationClient(moderation_connection, settings.moderation_model)

    async def generate_images(
        self, prompt: str, *, size: str, image_count: int, input_image: InputImage | None = None
    ) -> list[bytes]:
        """Return up to `image_count` image files, which are square if the service rejects `size`."""
        try:
            reply = await self._request_images(prompt, size, image_count, input_image)
        except InvalidRequestError:
            if size == SQUARE_IMAGE_SIZE:
                raise
            reply = await self._request_images(prompt, SQUARE_IMAGE_SIZE, image_count, input_image)
        image_files = [await self._read_image_file(image) for image in reply.data[:image_count]]
        return [image_file for image_file in image_files if image_file]

    async def _request_images(
        self, prompt: str, size: str, image_count: int, input_image: InputImage | None
    ) -> ImagesReply:
        # `response_format` is left out because OpenAI rejects it; other services may then reply with URLs.
        fields = {"model": self._model, "prompt": prompt, "n": image_count, "size": size}
        if input_image is None:
            return await self._connection.post_request("images/generations", ImagesReply, json=fields)
        file_name = f"input{mimetypes.guess_extension(input_image.media_type)}"
        files = {"image": (file_name, input_image.content, input_image.media_type)}
        return await self._connection.post_request("images/edits", ImagesReply, data=fields, files=files)

    async def _read_image_file(self, image: GeneratedImage) -> bytes | None:
        if image.b64_json:
            try:
                return b64decode(image.b64_json)
            except ValueError:
                return None
        return await self._connection.download_file(image.url) if image.url else None
