from tossup.core.feature import Feature
from tossup.moderation.reports import purge_expired_reports
from tossup.moderation.router import router

feature = Feature(routers=[router], minute_jobs=[purge_expired_reports])
