from uuid import UUID

from tossup.core.errors import ApiError, NotFoundError, ValidationFailedError, create_field_error


class DilemmaNotFoundError(NotFoundError):
    def __init__(self, dilemma_id: UUID) -> None:
        super().__init__(f"No visible dilemma has the id {dilemma_id}")


class VotingEndedError(ApiError):
    status = 403
    code = "voting_ended"
    default_message = "Voting has ended"


class VotingOpenError(ApiError):
    status = 409
    code = "voting_open"
    default_message = "An outcome can be set only after the dilemma has closed"


class OwnDilemmaError(ApiError):
    status = 403
    code = "own_dilemma"
    default_message = "The author of a dilemma cannot vote on it"


class AlreadyVotedError(ApiError):
    status = 409
    code = "already_voted"
    default_message = "The signed-in user has already voted for another option"


def create_unknown_option_error(option_id: UUID) -> ValidationFailedError:
    return create_field_error(
        "optionId", "unknown_option", f"must be an option of this dilemma; got {option_id}"
    )
