from abc import abstractmethod
from datetime import datetime
from uuid import UUID, uuid4

from authlib.oauth2.rfc6749 import AuthorizationCodeMixin
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, Session, mapped_column, relationship

from firnline.database import Base
from firnline.locks import acquire_advisory_lock, lock_user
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

    @abstractmethod
    def lock_owner(self, db_session: Session) -> None:
        """Serializes the transactions that consume or revoke the tokens of one owner."""


class UserToken(SingleUseToken):
    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)

    def lock_owner(self, db_session: Session) -> None:
        lock_user(db_session, self.user_id)


class AuthorizationCode(UserToken, AuthorizationCodeMixin):
    __tablename__ = "authorization_codes"

    redirect_uri: Mapped[str]
    code_challenge: Mapped[str]

    def get_redirect_uri(self) -> str:
        return self.redirect_uri

    def get_scope(self) -> None:
        return None


class RegistrationToken(SingleUseToken):
    __tablename__ = "registration_tokens"

    email: Mapped[str] = mapped_column(index=True)

    def lock_owner(self, db_session: Session) -> None:
        acquire_advisory_lock(db_session, f"registration:{self.email}")


class PasswordResetToken(UserToken):
    __tablename__ = "password_reset_tokens"

    user: Mapped[User] = relationship()
