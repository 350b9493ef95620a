"""From a generation to its pages: moderation, the image service, conversion."""

import asyncio

from tintling.generations.enums import ConversionMode, PageLayout
from tintling.generations.models import Generation
from tintling.generations.variants import convert_generated_image, convert_input_image
from tintling.image_service.client import SQUARE_IMAGE_SIZE, ImageServiceClient
from tintling.image_service.errors import ImageServiceError
from tintling.image_service.prompts import build_prompt
from tintling.image_service.schemas import InputImage
from tintling.line_art.page import Page
from tintling.media.models import UPLOAD_BUCKET
from tintling.media.service import get_media_type
from tintling.resources import Resources

VARIANT_COUNT = 4
IMAGE_SIZES = {
    PageLayout.SQUARE: SQUARE_IMAGE_SIZE,
    PageLayout.PORTRAIT: "1024x1536",
    PageLayout.LANDSCAPE: "1536x1024",
    PageLayout.STICKER: SQUARE_IMAGE_SIZE,
}


class GenerationPipeline:
    def __init__(self, resources: Resources, image_service: ImageServiceClient) -> None:
        self._media_storage = resources.media_storage
        self._process_pool = resources.process_pool
        self._image_service = image_service
        # The backlog waits here and not in the pool, so an upload or a transcription gets the next free process.
        self._conversion_slots = asyncio.Semaphore(resources.process_pool.size)

    async def create_pages(self, generation: Generation) -> list[Page]:
        """Return the usable variants, which may be none. Raises `ContentRefusedError` or `ImageServiceError`."""
        input_image = await self._read_input_image(generation.input_image_key)
        if input_image and generation.conversion_mode is not ConversionMode.ILLUSTRATE:
            async with self._conversion_slots:
                return await self._process_pool.run_task(
                    convert_input_image, input_image.content, generation.conversion_mode
                )

        await self._image_service.moderation.check_content(generation.prompt, input_image)
        pages = await self._request_pages(generation, input_image, VARIANT_COUNT)
        if len(pages) < VARIANT_COUNT:
            try:
                pages += await self._request_pages(generation, input_image, VARIANT_COUNT - len(pages))
            except ImageServiceError:
                if not pages:
                    raise
        return pages

    async def _read_input_image(self, key: str | None) -> InputImage | None:
        if key is None:
            return None
        return InputImage(await self._media_storage.read_file(UPLOAD_BUCKET, key), get_media_type(key))

    async def _request_pages(self, generation: Generation, input_image: InputImage | None, count: int) -> list[Page]:
        image_files = await self._image_service.generate_images(
            build_prompt(generation),
            size=IMAGE_SIZES[generation.page_layout],
            image_count=count,
            input_image=input_image,
        )
        pages = await asyncio.gather(*(self._convert_image(generation, image_file) for image_file in image_files))
        return [page for page in pages if page]

    async def _convert_image(self, generation: Generation, image_file: bytes) -> Page | None:
        async with self._conversion_slots:
            return await self._process_pool.run_task(
                convert_generated_image, image_file, generation.page_layout, generation.is_colored
            )
