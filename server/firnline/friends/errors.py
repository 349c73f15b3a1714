from firnline.errors import ApiError
from firnline.friends.models import InvitationState


class ProfileIncompleteError(ApiError):
    status_code = 409
    code = "profile_incomplete"


class UnknownInvitationError(ApiError):
    status_code = 404
    code = "invitation_unknown"

    def __init__(self) -> None:
        super().__init__("No invitation matches the code")


class SelfInvitationError(ApiError):
    status_code = 409
    code = "invitation_self"


class UsedInvitationError(ApiError):
    status_code = 410
    code = "invitation_used"


class ExpiredInvitationError(ApiError):
    status_code = 410
    code = "invitation_expired"


class RevokedInvitationError(ApiError):
    status_code = 410
    code = "invitation_revoked"


ERROR_TYPES_BY_STATE: dict[InvitationState, type[ApiError]] = {
    "accepted": UsedInvitationError,
    "expired": ExpiredInvitationError,
    "revoked": RevokedInvitationError,
}
