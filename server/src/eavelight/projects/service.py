from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from eavelight.clients.models import Client
from eavelight.companies.service import get_company
from eavelight.core.counters import allocate_number
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.pagination import PageQuery, RecordPage, paginate
from eavelight.core.records import add_record, apply_changes, get_record, lock_record
from eavelight.projects.models import Project, ProjectType
from eavelight.projects.schemas import (
    ProjectCreate,
    ProjectQuery,
    ProjectTypeCreate,
    ProjectTypeUpdate,
)


def list_project_types(session: Session, query: PageQuery) -> RecordPage[ProjectType]:
    return paginate(session, select(ProjectType), query, [ProjectType.name, ProjectType.id])


def create_project_type(session: Session, body: ProjectTypeCreate) -> ProjectType:
    return add_record(session, ProjectType(**body.model_dump()))


def update_project_type(session: Session, type_id: UUID, body: ProjectTypeUpdate) -> ProjectType:
    project_type = lock_record(session, ProjectType, type_id)
    apply_changes(project_type, body.get_changes(), body.version)
    return project_type


def delete_project_type(session: Session, type_id: UUID) -> None:
    session.delete(get_record(session, ProjectType, type_id))
    try:
        session.flush()
    except IntegrityError as error:
        raise ConflictError("Projects use this type, so it can't be deleted.") from error


def list_projects(session: Session, query: ProjectQuery) -> RecordPage[Project]:
    statement = select(Project).filter_by(**query.get_filters("client_id"))
    return paginate(session, statement, query, [Project.number], descending=True)


def check_beta_enabled(session: Session) -> None:
    if not get_company(session).project_numbers_beta:
        raise InvalidFieldError("projectId", "Turn on project numbers in Settings first")


def create_project(session: Session, body: ProjectCreate) -> Project:
    get_record(session, Client, body.client_id)
    if body.project_type_id:
        get_record(session, ProjectType, body.project_type_id)
    check_beta_enabled(session)
    number = allocate_number(session, "project")
    return add_record(session, Project(number=number, **body.model_dump()))


def resolve_project(
    session: Session, client_id: UUID, project_id: UUID | None, project_type_id: UUID | None
) -> Project | None:
    """Return the project `project_id`, or else a new project of `project_type_id`."""
    if project_id:
        project = get_record(session, Project, project_id)
        if project.client_id != client_id:
            raise InvalidFieldError("projectId", "This project belongs to another client")
        return project
    if project_type_id:
        body = ProjectCreate(client_id=client_id, project_type_id=project_type_id)
        return create_project(session, body)
    return None
