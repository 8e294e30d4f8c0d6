from tossup.users.summaries import UserSummary


class BlockStatus(UserSummary):
    """The part of a profile that the list of blocked users also shows."""

    is_blocked: bool
