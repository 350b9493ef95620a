"""The moderation service's check of a prompt and an input image."""

from base64 import b64encode

from tintling.image_service.connection import ApiConnection
from tintling.image_service.errors import ContentRefusedError
from tintling.image_service.schemas import InputImage, ModerationReply, ModerationResult

# The service's own `flagged` is meant for adults, so these categories are refused at a lower score.
# Plain "violence" is not among them: a knight may fight a dragon.
STRICT_CATEGORIES = ("sexual", "sexual/minors", "violence/graphic", "self-harm", "hate")
MAX_STRICT_CATEGORY_SCORE = 0.2


def is_unsafe(result: ModerationResult) -> bool:
    scores = (result.category_scores.get(category) or 0 for category in STRICT_CATEGORIES)
    return result.flagged or max(scores) > MAX_STRICT_CATEGORY_SCORE


class ModerationClient:
    def __init__(self, connection: ApiConnection, model: str) -> None:
        self._connection = connection
        self._model = model

    async def check_content(self, text: str, image: InputImage | None) -> None:
        """Return only if the service approves. Raises `ContentRefusedError` or `ImageServiceError`."""
        inputs: list[dict[str, object]] = []
        if text:
            inputs.append({"type": "text", "text": text})
        if image:
            data_url = f"data:{image.media_type};base64,{b64encode(image.content).decode()}"
            inputs.append({"type": "image_url", "image_url": {"url": data_url}})
        body = {"model": self._model, "input": inputs}
        reply = await self._connection.post_request("moderations", ModerationReply, json=body)
        if any(map(is_unsafe, reply.results)):
            raise ContentRefusedError()
