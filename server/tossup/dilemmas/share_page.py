"""The page that a share link shows to a visitor without the app. It holds no results."""

import re
from typing import Any
from uuid import UUID

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlmodel import col

from tossup.core.context import Context
from tossup.dilemmas.cards import CURRENT_STATE, OPTIONS_JSON
from tossup.dilemmas.share_links import SELECT_SHARED_DILEMMA
from tossup.models.dilemmas import Dilemma, DilemmaState
from tossup.models.users import Locale

_TEXTS_BY_LOCALE = {
    Locale.EN: {
        "tagline": "Can’t decide? Ask everyone.",
        "open_status": "Voting is open",
        "closed_status": "Voting has ended",
        "open_hint": "Vote in the app and see what everyone else chose.",
        "closed_hint": "See the result in the app.",
        "open_app": "Open in Tossup",
        "gone_title": "This dilemma is gone",
        "gone_hint": "It was removed, or the link is incomplete.",
        "age_note": "For people aged 16 and over.",
    },
    Locale.ES: {
        "tagline": "¿No te decides? Pregunta a todos.",
        "open_status": "La votación está abierta",
        "closed_status": "La votación ha terminado",
        "open_hint": "Vota en la app y mira qué han elegido los demás.",
        "closed_hint": "Mira el resultado en la app.",
        "open_app": "Abrir en Tossup",
        "gone_title": "Este dilema ya no está",
        "gone_hint": "Se ha eliminado o el enlace está incompleto.",
        "age_note": "Para personas de 16 años o más.",
    },
}
_HEADERS = {
    "Cache-Control": "no-cache",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
}
_SUPPORTED_LANGUAGE = re.compile(rf"(?:^|,)\s*({'|'.join(Locale)})\b")

_TEMPLATE = Environment(
    loader=PackageLoader(__package__), autoescape=True, undefined=StrictUndefined, trim_blocks=True
).get_template("share_page.html")
_SELECT_PREVIEW = SELECT_SHARED_DILEMMA.add_columns(col(Dilemma.text), CURRENT_STATE, OPTIONS_JSON)


async def render_share_page(
    context: Context, *, share_id: str, url: str, accept_language: str
) -> HTMLResponse:
    # Browsers list languages in order of preference.
    match = _SUPPORTED_LANGUAGE.search(accept_language.lower())
    locale = Locale(match[1]) if match else Locale.EN
    dilemma = await _load_preview(context, share_id)
    html = _TEMPLATE.render(locale=locale, texts=_TEXTS_BY_LOCALE[locale], url=url, dilemma=dilemma)
    return HTMLResponse(html, status_code=200 if dilemma else 404, headers=_HEADERS)


async def _load_preview(context: Context, share_id: str) -> dict[str, Any] | None:
    try:
        parsed_id = UUID(share_id)
    except ValueError:
        return None
    parameters = {"share_id": parsed_id, "viewer_id": None, "now": context.now}
    row = (await context.execute(_SELECT_PREVIEW, parameters)).first()
    if row is None:
        return None
    return {
        "text": row.text,
        "labels": [option["label"] for option in row.options],
        "is_open": row.state == DilemmaState.OPEN,
        "app_url": f"tossup://s/{parsed_id}",
    }
