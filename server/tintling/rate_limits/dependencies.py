from fastapi import Request, params
from fastapi.security.utils import get_authorization_scheme_param

from tintling.auth.dependencies import CurrentUser
from tintling.database import DatabaseSession
from tintling.rate_limits.service import RateLimit, enforce_rate_limit


def limit_per_token(limit: RateLimit) -> params.Depends:
    """Build a route dependency that counts each authenticated request against `limit`."""

    # Depending on the user rejects an invalid token before it gets a counter.
    async def enforce_token_limit(request: Request, _user: CurrentUser, session: DatabaseSession) -> None:
        _scheme, token = get_authorization_scheme_param(request.headers["Authorization"])
        await enforce_rate_limit(session, limit, token)

    return params.Depends(enforce_token_limit)
