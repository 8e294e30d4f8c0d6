"""A signed-in user who calls the API."""

import httpx

PASSWORD = "correct horse battery"


class ApiUser(httpx.AsyncClient):
    """An HTTP client that sends the user's token. `id` is a string, as in responses."""

    def __init__(self, app, *, user, token):
        super().__init__(
            transport=httpx.ASGITransport(app),
            base_url="http://testserver",
            headers={"Authorization": f"Bearer {token}"},
        )
        self.id = str(user.id)
        self.uuid = user.id
        self.handle = user.handle
        self.email = user.email
        self.token = token

    def open_network_client(self, url):
        """Return a client with the user's token for a server in another process."""
        return httpx.AsyncClient(base_url=url, headers=self.headers, timeout=30)

    async def call(self, method, path, **options):
        """Send a request that must succeed, and return its JSON body."""
        response = await self.request(method, path, **options)
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response.json() if response.content else None

    async def list_items(self, path, **params):
        """Return the items of every page of a list."""
        page = await self.call("GET", path, params=params)
        items = page["items"]
        while page["nextCursor"]:
            page = await self.call("GET", path, params={**params, "cursor": page["nextCursor"]})
            items += page["items"]
        return items


def assert_error(response, status, code):
    assert (response.status_code, response.json().get("code")) == (status, code), response.text
