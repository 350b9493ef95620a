from tintling.schemas import ApiModel


class TranscriptionResponse(ApiModel):
    text: str
