from tossup.core.feature import Feature
from tossup.users.router import router

feature = Feature(routers=[router])
