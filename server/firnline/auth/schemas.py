from pydantic import Field

from firnline.schemas import ApiModel
from firnline.users.schemas import ProfileResponse

MAX_PARAMETER_LENGTH = 2048


class SessionCreate(ApiModel):
    code: str = Field(max_length=MAX_PARAMETER_LENGTH)
    code_verifier: str = Field(max_length=MAX_PARAMETER_LENGTH)
    redirect_uri: str = Field(max_length=MAX_PARAMETER_LENGTH)


class SessionResponse(ApiModel):
    token: str
    profile: ProfileResponse
