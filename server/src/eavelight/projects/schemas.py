from uuid import UUID

from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import Name, Omittable, PatchSchema, Schema, TaxRate


class ProjectTypeCreate(Schema):
    name: Name
    tax_rate: TaxRate | None = None


class ProjectTypeUpdate(PatchSchema):
    name: Omittable[Name] = None
    tax_rate: TaxRate | None = None


class ProjectTypeOut(ProjectTypeCreate):
    id: UUID
    version: int


class ProjectCreate(Schema):
    client_id: UUID
    project_type_id: UUID | None = None


class ProjectQuery(PageQuery):
    client_id: UUID | None = None


class ProjectOut(ProjectCreate):
    id: UUID
    number: int
    project_type: ProjectTypeOut | None
