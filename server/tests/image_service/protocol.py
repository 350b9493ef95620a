"""JSON Schemas of the parts of the OpenAI Images and Moderations API that the server uses.

The request schemas forbid other fields, because services differ in which optional ones they accept.
"""


def describe_object(*, is_closed=False, **properties):
    return {
        "type": "object",
        "properties": properties,
        "required": [*properties],
        "additionalProperties": not is_closed,
    }


def describe_array(items):
    return {"type": "array", "items": items, "minItems": 1}


STRING = {"type": "string"}
PROMPT = {"type": "string", "minLength": 1, "maxLength": 32_000}
SIZE = {"enum": ["1024x1024", "1024x1536", "1536x1024"]}
IMAGE_FILE = describe_object(
    filename={"pattern": r"\.(png|jpg|webp)$"}, mediaType={"enum": ["image/png", "image/jpeg", "image/webp"]}
)
TEXT_INPUT = describe_object(type={"const": "text"}, text=STRING)
IMAGE_INPUT = describe_object(
    type={"const": "image_url"}, image_url=describe_object(url={"pattern": "^data:image/(png|jpeg);base64,"})
)

GENERATION_REQUEST = describe_object(
    is_closed=True, model=STRING, prompt=PROMPT, n={"type": "integer", "minimum": 1, "maximum": 10}, size=SIZE
)
EDIT_REQUEST = describe_object(
    is_closed=True, model=STRING, prompt=PROMPT, n={"pattern": "^([1-9]|10)$"}, size=SIZE, image=IMAGE_FILE
)
MODERATION_REQUEST = describe_object(
    is_closed=True, model=STRING, input=describe_array({"oneOf": [TEXT_INPUT, IMAGE_INPUT]})
)

IMAGES_REPLY = describe_object(created={"type": "integer"}, data=describe_array(describe_object(b64_json=STRING)))
MODERATION_REPLY = describe_object(
    id=STRING,
    model=STRING,
    results=describe_array(
        describe_object(
            flagged={"type": "boolean"},
            categories={"type": "object", "minProperties": 13, "additionalProperties": {"type": "boolean"}},
            category_scores={"type": "object", "minProperties": 13, "additionalProperties": {"type": "number"}},
            category_applied_input_types={"type": "object", "minProperties": 13},
        )
    ),
)
ERROR_REPLY = describe_object(
    error=describe_object(
        type=STRING, message=STRING, param={"type": ["string", "null"]}, code={"type": ["string", "null"]}
    )
)
