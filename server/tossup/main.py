"""The production API process: `python -m tossup.main`."""

import gc
import logging

import uvicorn

from tossup.application import create_app
from tossup.core.runtime import create_production_services
from tossup.core.settings import load_settings

GC_ALLOCATION_THRESHOLD = 50_000


def main() -> None:
    logging.basicConfig(level=logging.INFO)
    settings = load_settings()
    app = create_app(settings, create_production_services(settings))
    # By default, full collections rescan every start-up object and pause requests under load.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    uvicorn.run(
        app,
        host=settings.host,
        port=settings.port,
        proxy_headers=bool(settings.trusted_proxies),
        forwarded_allow_ips=settings.trusted_proxies,
        # Request paths hold search terms and unguessable media and share addresses.
        access_log=False,
        # A compressor costs each socket more memory than the rest of its state.
        ws_per_message_deflate=False,
        # Socket.IO has its own heartbeat.
        ws_ping_interval=None,
    )


if __name__ == "__main__":
    main()
