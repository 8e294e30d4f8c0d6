from tossup.auth.router import router
from tossup.auth.sessions import purge_expired_sessions
from tossup.core.feature import Feature

feature = Feature(routers=[router], minute_jobs=[purge_expired_sessions])
