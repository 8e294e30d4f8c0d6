from tossup.core.feature import Feature
from tossup.relationships.router import router

feature = Feature(routers=[router])
