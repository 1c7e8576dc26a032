from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from eavelight.bins.schemas import BinSummaryOut
from eavelight.catalog.models import LightType
from eavelight.core.schemas import Omittable, Percent, Schema, Text
from eavelight.designs.scene import Colour
from eavelight.fieldwork.schemas import JobEventCreate, WorkerOut
from eavelight.media.schemas import MediaOut

Detail = Annotated[Text, Field(max_length=2_000)]


class InstallationUpdate(Schema):
    """Omitted fields keep their values, and an empty string clears one."""

    gate_code: Omittable[Detail] = None
    outlet_location: Omittable[Detail] = None
    timer_location: Omittable[Detail] = None
    timer_schedule: Omittable[Detail] = None
    ladder_notes: Omittable[Detail] = None

    def get_changes(self) -> dict[str, str]:
        return self.model_dump(include=set(InstallationUpdate.model_fields), exclude_unset=True)


class InstallationEditCreate(InstallationUpdate, JobEventCreate):
    storage_bin: Detail = Field(
        default="", description="Adds a bin with this number. Earlier app versions queue it."
    )


class InstallationDetailsOut(Schema):
    gate_code: str = ""
    outlet_location: str = ""
    timer_location: str = ""
    timer_schedule: str = ""
    ladder_notes: str = ""
    updated_at: datetime | None = None
    updated_by: WorkerOut | None = None


class CutOut(Schema):
    name: str
    light_type: LightType
    colour: Colour | None = Field(description="Null if the plan is from a measurement.")
    feet: float
    cut_feet: int = Field(description="With the waste allowance, rounded up.")
    bulb_count: int
    clip_count: int
    watts: float


class CutListOut(Schema):
    source: Literal["approved_design", "design", "measurement"]
    cuts: list[CutOut]
    wreath_diameters: list[int] = Field(description="In inches, one for each wreath.")
    bulb_count: int
    clip_count: int
    extra_cord_pct: Percent
    watts: int
    load_warnings: list[str]


class InstallationOut(Schema):
    property_id: UUID
    details: InstallationDetailsOut
    bins: list[BinSummaryOut]
    mockup: MediaOut | None
    cut_list: CutListOut | None
    photos: list[MediaOut] = Field(description="From the last finished install that has any.")
    photos_taken_at: datetime | None


class InstallationsOut(Schema):
    items: list[InstallationOut]
