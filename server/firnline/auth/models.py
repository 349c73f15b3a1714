from datetime import datetime
from uuid import UUID, uuid4

from authlib.oauth2.rfc6749 import AuthorizationCodeMixin
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from firnline.database import Base
from firnline.users.models import User


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SingleUseToken(Base):
    __abstract__ = True

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class AuthorizationCode(SingleUseToken, AuthorizationCodeMixin):
    __tablename__ = "authorization_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    redirect_uri: Mapped[str]
    code_challenge: Mapped[str]

    def get_redirect_uri(self) -> str:
        return self.redirect_uri

    def get_scope(self) -> None:
        return None


class RegistrationToken(SingleUseToken):
    __tablename__ = "registration_tokens"

    email: Mapped[str] = mapped_column(index=True)


class PasswordResetToken(SingleUseToken):
    __tablename__ = "password_reset_tokens"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)

    user: Mapped[User] = relationship()
