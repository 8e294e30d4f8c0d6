from tossup.accounts import credentials_router, router
from tossup.accounts.deletion import complete_pending_erasures
from tossup.accounts.password_reset import purge_expired_reset_codes
from tossup.core.feature import Feature

feature = Feature(
    routers=[router.router, credentials_router.router],
    minute_jobs=[purge_expired_reset_codes, complete_pending_erasures],
)
