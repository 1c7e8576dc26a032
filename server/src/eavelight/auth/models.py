from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from eavelight.core.models import Record


class SignInCode(Record):
    """A pending sign-in. The code is derived from the random id and is never stored."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
