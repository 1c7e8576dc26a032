from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field

from eavelight.catalog.models import LightType
from eavelight.clients.schemas import PropertySummaryOut
from eavelight.core.background import BackgroundTaskOut
from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import Omittable, PatchSchema, Point, Schema
from eavelight.designs.scene import Animation, Colour, DesignScene
from eavelight.media.schemas import MediaOut

DesignIds = Annotated[list[UUID], Field(max_length=10)]


class RooflineSuggest(Schema):
    photo_key: UUID


class RooflineSnap(RooflineSuggest):
    points: tuple[Point, Point]


class RooflineOut(Schema):
    points: list[Point]


class RooflineSearchOut(BackgroundTaskOut):
    lines: list[RooflineOut]


class RenderCreate(DesignScene):
    photo_key: UUID


class TimingOut(Schema):
    sequence: list[int] = Field(description="One loop, as indexes of frames.")
    step_ms: int = Field(description="The duration of each crossfade.")


class RenderOut(BackgroundTaskOut):
    scene: DesignScene = Field(description="The request, with any suggested lines.")
    mockup_key: UUID | None
    mockup: MediaOut | None
    frames: list[MediaOut]
    timing: TimingOut | None


class DesignCreate(Schema):
    property_id: UUID
    render_id: UUID
    lines_confirmed: bool = False


class DesignUpdate(PatchSchema):
    render_id: Omittable[UUID] = None
    lines_confirmed: Omittable[bool] = None


class DesignQuery(PageQuery):
    property_id: UUID | None = None
    client_id: UUID | None = None


class DesignPictureOut(Schema):
    """The fields that show a design. They are safe for its client to see."""

    id: UUID
    property_id: UUID
    photo: MediaOut = Field(validation_alias=AliasPath("render", "photo"))
    mockup: MediaOut = Field(validation_alias=AliasPath("render", "mockup"))
    frames: list[MediaOut] = Field(validation_alias=AliasPath("render", "frames"))
    timing: TimingOut | None = Field(validation_alias=AliasPath("render", "timing"))
    light_type: LightType = Field(validation_alias=AliasPath("render", "scene", "light_type"))
    colour: Colour = Field(validation_alias=AliasPath("render", "scene", "colour"))
    animation: Animation = Field(validation_alias=AliasPath("render", "scene", "animation"))
    approved_at: datetime | None


class DesignOut(DesignPictureOut):
    version: int
    property: PropertySummaryOut
    render_id: UUID
    scene: DesignScene = Field(validation_alias=AliasPath("render", "scene"))
    lines_confirmed: bool
    video: MediaOut | None
    saved_at: datetime
    sent_at: datetime | None


class DesignVideoAttach(Schema):
    video_key: UUID
    render_id: UUID = Field(description="The render that the video shows.")


class DesignSentOut(Schema):
    design_url: str
    emailed_to: str | None
