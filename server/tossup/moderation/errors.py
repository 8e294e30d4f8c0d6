from tossup.core.errors import ApiError


class AlreadyResolvedError(ApiError):
    status = 409
    code = "already_resolved"
    default_message = "A different action has already resolved the target's reports"
