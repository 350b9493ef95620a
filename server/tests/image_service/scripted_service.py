"""An in-memory image service whose replies a test chooses."""

import json
from base64 import b64encode
from email import message_from_bytes, policy
from io import BytesIO

import httpx
from PIL import Image, ImageDraw

from tintling.image_service.client import ImageServiceClient


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def draw_circle(fill="white"):
    image = Image.new("RGB", (1024, 1024), "white")
    ImageDraw.Draw(image).ellipse((312, 312, 712, 712), fill=fill, outline="black", width=8)
    return image


CIRCLE_PNG = encode_image(draw_circle())
BLANK_PNG = encode_image(Image.new("RGB", (1024, 1024), "white"))


def build_images_reply(*image_files):
    images = [{"b64_json": b64encode(image_file).decode()} for image_file in image_files]
    return httpx.Response(200, json={"created": 0, "data": images})


def build_error_reply(status, code=None, headers=None):
    error = {"type": "error", "message": "Failed.", "param": None, "code": code}
    return httpx.Response(status, json={"error": error}, headers=headers)


def build_moderation_reply(is_flagged=False, category_scores=None):
    return httpx.Response(200, json={"results": [{"flagged": is_flagged, "category_scores": category_scores or {}}]})


def read_fields(request):
    """Return the fields of a JSON or multipart request; a file becomes its name and media type."""
    content_type = request.headers["Content-Type"]
    if content_type == "application/json":
        return json.loads(request.content)
    message = message_from_bytes(f"Content-Type: {content_type}\r\n\r\n".encode() + request.content, policy=policy.HTTP)
    fields = {}
    for part in message.iter_parts():
        name = part.get_param("name", header="Content-Disposition")
        if part.get_filename():
            fields[name] = {"filename": part.get_filename(), "mediaType": part.get_content_type()}
        else:
            fields[name] = part.get_payload(decode=True).decode()
    return fields


class ScriptedImageService:
    """Sends `image_replies` in order, and after them as many circles as were requested."""

    def __init__(self):
        self.requests = []
        self.image_replies = []
        self.moderation_reply = build_moderation_reply()

    def create_client(self, settings):
        return ImageServiceClient(httpx.AsyncClient(transport=httpx.MockTransport(self.answer_request)), settings)

    def answer_request(self, request):
        self.requests.append(request)
        if request.url.path.endswith("/moderations"):
            return self.moderation_reply
        if not self.image_replies:
            return build_images_reply(*[CIRCLE_PNG] * int(read_fields(request)["n"]))
        reply = self.image_replies.pop(0)
        if isinstance(reply, Exception):
            raise reply
        return reply

    def list_image_requests(self):
        return [read_fields(request) for request in self.requests if "/images/" in request.url.path]
