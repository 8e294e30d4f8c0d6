from tossup.core.errors import NotFoundError


class UserNotFoundError(NotFoundError):
    def __init__(self, handle: str) -> None:
        super().__init__(f"No visible user has the handle {handle!r}")
