from tossup.comments.router import router
from tossup.core.feature import Feature

feature = Feature(routers=[router])
