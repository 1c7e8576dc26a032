from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from eavelight.bins.models import BinCondition, BinStatus
from eavelight.bins.numbers import MAX_NUMBER_LENGTH
from eavelight.clients.schemas import ClientSummaryOut
from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import Blankable, Line, Omittable, PatchSchema, Schema, Text
from eavelight.fieldwork.schemas import JobEventCreate, WorkerOut

LINK_PATH = "/b/{property_id}"
LABELS_PER_SHEET = 10
MAX_LABEL_COUNT = 200

BinNumber = Annotated[Line, Field(min_length=1, max_length=MAX_NUMBER_LENGTH)]
Shelf = Annotated[Line, Field(max_length=40)]
Contents = Annotated[Text, Field(max_length=2_000)]


class BinFilter(StrEnum):
    ALL = "all"
    STORED = "stored"
    OUT = "out"
    DAMAGED = "damaged"


class StorageBinCreate(Schema):
    property_id: UUID
    number: Blankable[BinNumber] = Field(default=None, description="Defaults to the next free one.")
    shelf: Shelf = ""
    contents: Contents = ""
    condition: BinCondition = BinCondition.GOOD


class StorageBinUpdate(PatchSchema):
    number: Omittable[BinNumber] = None
    shelf: Omittable[Shelf] = None
    contents: Omittable[Contents] = None
    condition: Omittable[BinCondition] = None
    status: Omittable[BinStatus] = None


class BinMovementCreate(JobEventCreate):
    """Omitted details keep their values."""

    bin_id: UUID | None = Field(
        default=None, description="Without it, `number` finds or adds a bin of the job's property."
    )
    number: BinNumber
    status: BinStatus
    shelf: Omittable[Shelf] = None
    contents: Omittable[Contents] = None
    condition: Omittable[BinCondition] = None


class BinSearch(Schema):
    search: Line = Field(default="", description="A bin's details, or its client's.")


class BinSelection(BinSearch):
    property_id: UUID | None = None
    filter: BinFilter = BinFilter.ALL


class StorageBinQuery(BinSelection, PageQuery):
    pass


class BinLabelQuery(BinSelection):
    bin_id: UUID | None = None
    offset: int = Field(
        default=0, ge=0, le=1_000_000, description=f"A PDF holds {MAX_LABEL_COUNT} labels at most."
    )
    start_position: int = Field(
        default=1, ge=1, le=LABELS_PER_SHEET, description="The first unused label of the sheet."
    )


class BinSummaryOut(Schema):
    id: UUID
    number: str
    shelf: str
    contents: str
    condition: BinCondition
    status: BinStatus
    moved_at: datetime | None


class BinPropertyOut(Schema):
    id: UUID
    address: str
    client: ClientSummaryOut


class StorageBinOut(BinSummaryOut):
    version: int
    property: BinPropertyOut


class BinCountsOut(Schema):
    all: int
    stored: int
    out: int
    damaged: int


class BinMovementOut(Schema):
    id: UUID
    bin_id: UUID
    job_id: UUID
    status: BinStatus
    condition: BinCondition | None
    recorded_at: datetime
    user: WorkerOut
