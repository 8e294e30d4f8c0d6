"""The operations of the OpenAPI file, so that a test can cover routes added later."""

import json
from dataclasses import dataclass

from dev.databases import SERVER_DIRECTORY


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    is_public: bool

    async def send(self, client, *, json=None, params=None, **path_parameters):
        path = self.path.format(**path_parameters)
        return await client.request(self.method, path, json=json, params=params)


DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))
OPERATIONS = {
    definition["operationId"]: Operation(method.upper(), path, "security" not in definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}
