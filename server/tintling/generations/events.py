"""The WebSocket that sends a generation's status as it changes."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from tintling.auth.tokens import find_user_by_token
from tintling.database import DATABASE_UNAVAILABLE_ERRORS, SessionFactory
from tintling.errors import ApiError, UnauthorizedError
from tintling.generations import service
from tintling.generations.enums import GenerationStatus
from tintling.generations.notifications import NotificationListener
from tintling.generations.schemas import GenerationResponse, SocketAuthentication

AUTHENTICATION_TIMEOUT_SECONDS = 10
# A deleted generation or a revoked token sends no notification, so the state is also read at this interval.
REFRESH_INTERVAL_SECONDS = 30
# An error closes the socket with this number plus its HTTP status, such as 4401 or 4404.
ERROR_CLOSE_CODE_BASE = 4000
FINAL_STATUSES = {GenerationStatus.SUCCEEDED, GenerationStatus.FAILED}


class EventStream:
    def __init__(self, websocket: WebSocket, session_factory: SessionFactory, generation_id: UUID) -> None:
        self._websocket = websocket
        self._session_factory = session_factory
        self._generation_id = generation_id

    async def serve_client(self, listener: NotificationListener) -> None:
        with suppress(WebSocketDisconnect), listener.subscribe(str(self._generation_id)) as change_event:
            await self._websocket.accept()
            try:
                await self._send_changes(await self._receive_token(), change_event)
            except ApiError as error:
                await self._websocket.close(ERROR_CLOSE_CODE_BASE + error.status_code, error.code)
            except DATABASE_UNAVAILABLE_ERRORS:
                await self._websocket.close(status.WS_1013_TRY_AGAIN_LATER)
            else:
                await self._websocket.close()

    async def _receive_token(self) -> str:
        try:
            message = await asyncio.wait_for(self._websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
            if message["type"] == "websocket.disconnect":
                raise WebSocketDisconnect()
            return SocketAuthentication.model_validate_json(message.get("text") or "").token
        except (TimeoutError, ValidationError):
            raise UnauthorizedError() from None

    async def _send_changes(self, token: str, change_event: asyncio.Event) -> None:
        disconnect_task = asyncio.create_task(self._wait_for_disconnect())
        disconnect_task.add_done_callback(lambda _: change_event.set())
        sent_status = None
        try:
            while not disconnect_task.done():
                change_event.clear()
                generation = await self._read_generation(token)
                if generation.status != sent_status:
                    await self._websocket.send_text(generation.model_dump_json(by_alias=True))
                    sent_status = generation.status
                if generation.status in FINAL_STATUSES:
                    return
                with suppress(TimeoutError):
                    await asyncio.wait_for(change_event.wait(), REFRESH_INTERVAL_SECONDS)
            raise WebSocketDisconnect()
        finally:
            disconnect_task.cancel()

    async def _wait_for_disconnect(self) -> None:
        while (await self._websocket.receive())["type"] != "websocket.disconnect":
            pass

    async def _read_generation(self, token: str) -> GenerationResponse:
        """Use a short session, so that a waiting client holds no database connection."""
        async with self._session_factory() as session:
            user = await find_user_by_token(session, token)
            if user is None:
                raise UnauthorizedError()
            generation = await service.get_generation(session, user_id=user.id, generation_id=self._generation_id)
            return await service.build_response(session, user, generation)
