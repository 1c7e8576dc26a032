from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Admin, Office
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page, PageQuery
from eavelight.projects import service
from eavelight.projects.models import Project, ProjectType
from eavelight.projects.schemas import (
    ProjectCreate,
    ProjectOut,
    ProjectQuery,
    ProjectTypeCreate,
    ProjectTypeOut,
    ProjectTypeUpdate,
)

router = APIRouter(prefix="/projects", tags=["projects"])
type_router = APIRouter(prefix="/project-types", tags=["projectTypes"])


@router.get("")
def list_projects(context: Office, query: Annotated[ProjectQuery, Query()]) -> Page[ProjectOut]:
    return Page[ProjectOut].model_validate(service.list_projects(context.session, query))


@router.post("", status_code=201)
def create_project(context: Office, body: ProjectCreate, idempotency: Idempotency) -> ProjectOut:
    session = context.session
    return ProjectOut.model_validate(
        idempotency.create_once(session, Project, lambda: service.create_project(session, body))
    )


@type_router.get("")
def list_project_types(
    context: Office, query: Annotated[PageQuery, Query()]
) -> Page[ProjectTypeOut]:
    return Page[ProjectTypeOut].model_validate(service.list_project_types(context.session, query))


@type_router.post("", status_code=201)
def create_project_type(
    context: Admin, body: ProjectTypeCreate, idempotency: Idempotency
) -> ProjectTypeOut:
    session = context.session
    project_type = idempotency.create_once(
        session, ProjectType, lambda: service.create_project_type(session, body)
    )
    return ProjectTypeOut.model_validate(project_type)


@type_router.patch("/{id}")
def update_project_type(context: Admin, id: UUID, body: ProjectTypeUpdate) -> ProjectTypeOut:
    return ProjectTypeOut.model_validate(service.update_project_type(context.session, id, body))


@type_router.delete("/{id}", status_code=204)
def delete_project_type(context: Admin, id: UUID) -> None:
    service.delete_project_type(context.session, id)
