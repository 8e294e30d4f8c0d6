from tossup.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    status = 401
    code = "invalid_credentials"
    default_message = "email and password do not match an account"


class AccountSuspendedError(ApiError):
    status = 403
    code = "account_suspended"
    default_message = "The account is suspended"
