"""Addition of the socket events to the OpenAPI document."""

from collections.abc import Sequence
from typing import Any

from pydantic.json_schema import JsonSchemaMode, models_json_schema

from tossup.core.feature import Feature
from tossup.core.schemas import Schema


def add_socket_events(document: dict[str, Any], features: Sequence[Feature]) -> None:
    """Add the payload schemas, and list the events under `x-socket-events`."""
    events: dict[str, dict[str, tuple[type[Schema], JsonSchemaMode]]] = {"client": {}, "server": {}}
    for feature in features:
        for client_event in feature.client_events:
            events["client"][client_event.name] = (client_event.payload_type, "validation")
        for server_event in feature.server_events:
            events["server"][server_event.name] = (server_event.payload_type, "serialization")

    references, definitions = models_json_schema(
        [*events["client"].values(), *events["server"].values()],
        ref_template="#/components/schemas/{model}",
    )
    schemas = definitions.get("$defs", {}) | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    document["x-socket-events"] = {
        sender: {name: references[key] for name, key in keys_by_name.items()}
        for sender, keys_by_name in events.items()
    }
