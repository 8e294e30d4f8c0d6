"""The production API process: `python -m tossup.main`."""

import logging

import uvicorn

from tossup.application import create_app
from tossup.core.runtime import create_production_services
from tossup.core.settings import load_settings


def main() -> None:
    logging.basicConfig(level=logging.INFO)
    settings = load_settings()
    uvicorn.run(
        create_app(settings, create_production_services(settings)),
        host=settings.host,
        port=settings.port,
        proxy_headers=bool(settings.trusted_proxies),
        forwarded_allow_ips=settings.trusted_proxies,
        # Request paths hold search terms and unguessable media and share addresses.
        access_log=False,
        # A compressor costs each socket more memory than the rest of its state.
        ws_per_message_deflate=False,
    )


if __name__ == "__main__":
    main()
