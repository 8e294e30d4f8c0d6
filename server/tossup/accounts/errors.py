from tossup.core.errors import ApiError


class UnderageError(ApiError):
    status = 403
    code = "underage"
    default_message = "birthDate must be at least 16 years ago"


class HandleTakenError(ApiError):
    status = 409
    code = "handle_taken"
    default_message = "handle belongs to another account"


class EmailTakenError(ApiError):
    status = 409
    code = "email_taken"
    default_message = "email belongs to another account"
