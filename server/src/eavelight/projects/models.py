from decimal import Decimal
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.clients.models import Client
from eavelight.core.events import Event
from eavelight.core.models import CompanyRecord, Versioned, create_company_key, create_reference


class ProjectType(Versioned, CompanyRecord):
    __tablename__ = "project_types"
    __table_args__ = (create_company_key(),)

    name: Mapped[str]
    # Null means the company's default rate; 0 is a rate.
    tax_rate: Mapped[Decimal | None]

    def describe_change(self) -> Event:
        return Event(type="projectType", id=self.id)


class Project(CompanyRecord):
    __tablename__ = "projects"
    __table_args__ = (
        create_company_key(),
        create_reference("client_id", "clients", "CASCADE"),
        create_reference("project_type_id", "project_types"),
        UniqueConstraint("company_id", "number"),
    )

    number: Mapped[int]
    client_id: Mapped[UUID] = mapped_column(index=True)
    project_type_id: Mapped[UUID | None]

    client: Mapped[Client] = relationship(viewonly=True)
    project_type: Mapped[ProjectType | None] = relationship(viewonly=True, lazy="joined")

    def describe_change(self) -> Event:
        return Event(type="project", id=self.id)
