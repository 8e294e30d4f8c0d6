from tossup.core.feature import Feature
from tossup.dilemmas import list_router, router, share_router
from tossup.dilemmas.closing import close_due_dilemmas
from tossup.dilemmas.live_results import CLIENT_EVENTS, RESULTS_CHANGED

feature = Feature(
    routers=[list_router.router, router.router, share_router.router],
    client_events=CLIENT_EVENTS,
    server_events=[RESULTS_CHANGED],
    minute_jobs=[close_due_dilemmas],
)
