from tossup.core.errors import ApiError


class TooManyMentionsError(ApiError):
    status = 422
    code = "too_many_mentions"
    default_message = "text mentions too many users"
