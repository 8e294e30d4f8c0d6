from tossup.core.feature import Feature

feature = Feature()
