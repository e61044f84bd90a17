from typing import Annotated

from pydantic import Field, StringConstraints

from tereno.core.schemas import ApiModel, RequestModel
from tereno.users.schemas import User

SystemLogin = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
# passlib raises above 4,096 bytes, which 1,024 characters cannot exceed.
Password = Annotated[str, StringConstraints(min_length=1, max_length=1024)]


class Credentials(RequestModel):
    system_login: SystemLogin
    password: Password = Field(repr=False)


class RefreshRequest(RequestModel):
    refresh_token: str = Field(repr=False)


class SessionTokens(ApiModel):
    access_token: str
    refresh_token: str
    user: User
