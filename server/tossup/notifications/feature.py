from tossup.core.feature import Feature
from tossup.notifications.router import router
from tossup.notifications.schemas import NOTIFICATION_NEW

feature = Feature(routers=[router], server_events=[NOTIFICATION_NEW])
