from secrets import compare_digest
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tintling.errors import UnauthorizedError
from tintling.resources import AppResources

admin_token_scheme = HTTPBearer(scheme_name="AdminToken", description="The server's ADMIN_TOKEN.", auto_error=False)


async def require_admin_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(admin_token_scheme)], resources: AppResources
) -> None:
    admin_token = resources.settings.admin_token.get_secret_value()
    if credentials is None or not compare_digest(credentials.credentials.encode(), admin_token.encode()):
        raise UnauthorizedError
