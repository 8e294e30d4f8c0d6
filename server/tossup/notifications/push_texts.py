"""The text of a push, in the recipient's language."""

from tossup.models.users import Locale
from tossup.notifications.schemas import NotificationPublic

TITLES_BY_LOCALE = {
    Locale.EN: {
        "vote": "New votes on your dilemma",
        "comment": "{name} commented",
        "mention": "{name} mentioned you",
        "follow": "{name} followed you",
        "like": "{name} liked your comment",
        "message": "{name} sent you a message",
        "rank_up": "You reached a new rank",
        "dilemma_closed": "Voting has ended",
        "outcome": "The decision is in",
    },
    Locale.ES: {
        "vote": "Nuevos votos en tu dilema",
        "comment": "{name} ha comentado",
        "mention": "{name} te ha mencionado",
        "follow": "{name} ha empezado a seguirte",
        "like": "A {name} le gusta tu comentario",
        "message": "{name} te ha enviado un mensaje",
        "rank_up": "Has alcanzado un nuevo rango",
        "dilemma_closed": "La votación ha terminado",
        "outcome": "Ya hay decisión",
    },
}


def format_push_title(notification: NotificationPublic, locale: Locale) -> str:
    name = notification.actor.display_name if notification.actor else ""
    return TITLES_BY_LOCALE[locale][notification.kind].format(name=name)


def format_push_body(notification: NotificationPublic) -> str:
    """A push cannot be recalled, so it never holds the text of a chat message."""
    lines = (notification.comment_text or notification.dilemma_text, notification.option_label)
    return "\n→ ".join(line for line in lines if line)
