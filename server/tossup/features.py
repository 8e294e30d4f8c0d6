"""Every feature of the server."""

from tossup.accounts.feature import feature as accounts
from tossup.aura.feature import feature as aura
from tossup.auth.feature import feature as auth
from tossup.chat.feature import feature as chat
from tossup.comments.feature import feature as comments
from tossup.dilemmas.feature import feature as dilemmas
from tossup.media.feature import feature as media
from tossup.moderation.feature import feature as moderation
from tossup.notifications.feature import feature as notifications
from tossup.relationships.feature import feature as relationships
from tossup.users.feature import feature as users

FEATURES = (
    dilemmas,
    comments,
    chat,
    notifications,
    users,
    relationships,
    aura,
    media,
    accounts,
    auth,
    moderation,
)
MINUTE_JOBS = tuple(job for feature in FEATURES for job in feature.minute_jobs)
