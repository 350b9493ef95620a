"""Building blocks of request and response bodies."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

# PostgreSQL's text type cannot hold the NUL character.
UserText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]


class ApiModel(BaseModel):
    """A body whose fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, from_attributes=True)


class ErrorResponse(ApiModel):
    """The body of every error. Clients branch on `code`; `message` is for developers."""

    code: str
    message: str
