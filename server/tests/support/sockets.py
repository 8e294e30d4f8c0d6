"""A Socket.IO client that records the events it receives."""

import asyncio

import socketio

TIMEOUT_SECONDS = 30


async def wait_until(condition):
    """Poll `condition` until it returns a truthy value, and return that value."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not (value := condition()):  # noqa: ASYNC110
            await asyncio.sleep(0.005)
    return value


class RecordingSocket(socketio.AsyncClient):
    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.events = []
        self.connect_error = None
        self.on("*", lambda name, payload=None: self.events.append((name, payload)))
        self.on("connect_error", self._store_connect_error)

    def _store_connect_error(self, error):
        self.connect_error = error

    async def open(self, url, token):
        await self.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    async def request(self, name, payload=None):
        """Emit an event and return its acknowledgement."""
        return await self.call(name, payload, timeout=TIMEOUT_SECONDS)

    def get_payloads(self, name):
        return [payload for event_name, payload in self.events if event_name == name]

    async def wait_for_event(self, name):
        """Return the latest payload of `name`, once there is one."""
        return (await wait_until(lambda: self.get_payloads(name)))[-1]

    async def flush(self):
        """Return once every event that the server has already emitted has arrived."""
        await self.request("unknown:event")
