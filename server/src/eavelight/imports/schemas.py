from uuid import UUID

from pydantic import Field

from eavelight.core.background import BackgroundTaskOut
from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import Schema
from eavelight.imports.drafts import ClientDraft
from eavelight.imports.fields import ImportField
from eavelight.imports.models import EntryOutcome, ImportStep


class ColumnMatch(Schema):
    index: int = Field(description="The column's position in the file, from 0.")
    field: ImportField | None = Field(description="Null leaves the column out.")


class ImportColumn(ColumnMatch):
    header: str
    example: str = Field(description="The column's first value.")


class ImportUpdate(Schema):
    columns: list[ColumnMatch] = Field(description="Columns that are not listed keep their field.")


class ImportCounts(Schema):
    new: int = Field(default=0, description="Clients to add, or after the commit, added.")
    properties: int = Field(default=0, description="Properties of the new clients.")
    duplicate: int = 0
    problem: int = 0
    skipped: int = 0


class ImportOut(BackgroundTaskOut):
    step: ImportStep
    progress: float = Field(default=0, description="From 0 to 1, while `status` is pending.")
    file_name: str
    sheet_name: str | None = Field(description="The sheet that was read, if there are several.")
    columns: list[ImportColumn]
    counts: ImportCounts


class ImportEntryQuery(PageQuery):
    outcome: EntryOutcome | None = None


class ImportEntryOut(Schema):
    id: UUID
    row_number: int
    outcome: EntryOutcome
    name: str
    message: str | None = Field(description="Why the row is left out.")
    draft: ClientDraft | None
