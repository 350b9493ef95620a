from tintling.schemas import ApiModel


class UploadResponse(ApiModel):
    input_image_key: str
