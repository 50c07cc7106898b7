import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from slotline.api.dependencies import authenticate_token
from slotline.api.live.hub import MAX_SOCKETS_PER_USER, CloseCode, SocketHub, Subscription
from slotline.core.database import DatabaseUnavailableError
from slotline.core.errors import ApiError
from slotline.web.dependencies import App

router = APIRouter()


@router.websocket("/ws")
async def stream_events(websocket: WebSocket, app: App, token: str = "") -> None:
    hub: SocketHub = websocket.app.state.socket_hub
    try:
        user = await authenticate_token(app, token)
    except DatabaseUnavailableError:
        return await _refuse_socket(websocket, CloseCode.TRY_AGAIN_LATER)
    except ApiError:
        return await _refuse_socket(websocket, CloseCode.SESSION_ENDED)
    if user.must_change_password:
        return await _refuse_socket(websocket, CloseCode.PASSWORD_CHANGE_REQUIRED)
    if hub.count_user_sockets(user.id) >= MAX_SOCKETS_PER_USER:
        return await _refuse_socket(websocket, CloseCode.TOO_MANY_SOCKETS)

    # Subscribed before the client sees the socket open, so its refetch on open leaves no gap.
    with hub.subscribe(user.id, user.session_id) as subscription:
        await websocket.accept()
        async with asyncio.TaskGroup() as group:
            sender = group.create_task(_send_events(websocket, subscription))
            await _wait_for_disconnect(websocket)
            sender.cancel()


async def _refuse_socket(websocket: WebSocket, code: CloseCode) -> None:
    # A client can read a close code only after a completed handshake.
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        await websocket.close(code)


async def _send_events(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while isinstance(item := await subscription.queue.get(), str):
            await websocket.send_text(item)
        await websocket.close(item)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
