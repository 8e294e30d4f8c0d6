from tossup.core.errors import ApiError


class OwnAccountError(ApiError):
    status = 403
    code = "forbidden"
    default_message = "handle must not be the signed-in user's own"
