from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.core.events import Event
from eavelight.core.models import (
    CompanyRecord,
    create_company_key,
    create_enum_check,
    create_reference,
)


class Role(StrEnum):
    ADMIN = "admin"
    STAFF = "staff"
    CREW = "crew"
    CLIENT = "client"


class User(CompanyRecord):
    """One account. An email address has one for each company or client that it belongs to."""

    __tablename__ = "users"
    __table_args__ = (
        create_company_key(),
        create_reference("client_id", "clients", "CASCADE"),
        create_enum_check("role", Role),
        Index(None, "company_id", "role"),
        CheckConstraint("(role = 'client') = (client_id IS NOT NULL)", name="client_role"),
        Index(None, "company_id", "email", unique=True, postgresql_where=text("client_id IS NULL")),
    )

    email: Mapped[str] = mapped_column(index=True)
    name: Mapped[str]
    role: Mapped[Role]
    client_id: Mapped[UUID | None] = mapped_column(unique=True)
    active: Mapped[bool] = mapped_column(default=True)
    last_sign_in_at: Mapped[datetime | None]
    # Set when the user deletes their sign-in. The row stays because business records refer to it.
    deleted_at: Mapped[datetime | None]

    def describe_change(self) -> Event | None:
        return None if self.client_id else Event(type="user", id=self.id, user_ids=(self.id,))


class UserSession(CompanyRecord):
    __tablename__ = "user_sessions"
    __table_args__ = (create_reference("user_id", "users", "CASCADE"),)

    user_id: Mapped[UUID] = mapped_column(index=True)
    # The address that received the sign-in code. Only its accounts can be switched to.
    verified_email: Mapped[str]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(viewonly=True, lazy="joined", innerjoin=True)


class AccessLink(CompanyRecord):
    """A link that opens one estimate, invoice or design without sign-in."""

    __tablename__ = "access_links"
    __table_args__ = (
        create_reference("client_id", "clients", "CASCADE"),
        create_reference("estimate_id", "estimates", "CASCADE"),
        create_reference("invoice_id", "invoices", "CASCADE"),
        create_reference("design_id", "designs", "CASCADE"),
        CheckConstraint(
            "num_nonnulls(estimate_id, invoice_id, design_id) = 1", name="one_document"
        ),
    )

    token_hash: Mapped[str] = mapped_column(unique=True)
    client_id: Mapped[UUID] = mapped_column(index=True)
    estimate_id: Mapped[UUID | None] = mapped_column(index=True)
    invoice_id: Mapped[UUID | None] = mapped_column(index=True)
    design_id: Mapped[UUID | None] = mapped_column(index=True)
    expires_at: Mapped[datetime]
