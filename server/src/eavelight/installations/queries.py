"""Assembles installation records, with a fixed number of queries for any number of properties."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.bins.queries import load_property_bins
from eavelight.catalog.models import LightType
from eavelight.companies.lighting import LightingDefaults
from eavelight.companies.service import get_lighting_defaults
from eavelight.designs.models import Design
from eavelight.estimates.models import Estimate, EstimateStatus
from eavelight.fieldwork.models import JobPhoto
from eavelight.installations.models import Installation
from eavelight.installations.runs import derive_from_design, derive_from_measurement
from eavelight.installations.schemas import CutListOut, InstallationDetailsOut, InstallationOut
from eavelight.jobs.models import Job, JobStatus, JobType
from eavelight.measurements.models import Measurement

MAX_PHOTO_COUNT = 6


def load_designs(session: Session, property_ids: Collection[UUID]) -> dict[UUID, Design]:
    """Return each property's last approved design, or else its last saved one."""
    statement = (
        select(Design)
        .where(Design.property_id.in_(property_ids))
        .order_by(Design.approved_at.nulls_first(), Design.saved_at)
    )
    return {design.property_id: design for design in session.scalars(statement)}


def load_measurements(session: Session, property_ids: Collection[UUID]) -> dict[UUID, Measurement]:
    statement = select(Measurement).where(Measurement.property_id.in_(property_ids))
    measurements = session.scalars(statement.order_by(Measurement.created_at))
    return {measurement.property_id: measurement for measurement in measurements}


def load_sold_light_types(
    session: Session, property_ids: Collection[UUID]
) -> dict[UUID | None, LightType]:
    """Return the first light type on each property's last approved estimate that names one."""
    statement = select(Estimate).where(
        Estimate.property_id.in_(property_ids), Estimate.status == EstimateStatus.APPROVED
    )
    return {
        estimate.property_id: line.light_type
        for estimate in session.scalars(statement.order_by(Estimate.number))
        for line in reversed(estimate.get_line_items())
        if line.light_type and line.is_included
    }


def load_photos(
    session: Session, property_ids: Collection[UUID]
) -> defaultdict[UUID | None, list[JobPhoto]]:
    """Return the latest photos of each property's last finished install that has photos."""
    statement = (
        select(Job.property_id, JobPhoto)
        .join(JobPhoto.job)
        .where(Job.property_id.in_(property_ids))
        .where(Job.type == JobType.INSTALL, Job.status == JobStatus.DONE)
        .order_by(JobPhoto.recorded_at.desc())
    )
    photos_by_property_id: defaultdict[UUID | None, list[JobPhoto]] = defaultdict(list)
    for property_id, photo in session.execute(statement):
        photos = photos_by_property_id[property_id]
        if not photos or (photos[0].job_id == photo.job_id and len(photos) < MAX_PHOTO_COUNT):
            photos.append(photo)
    return photos_by_property_id


def derive_cut_list(
    design: Design | None,
    measurement: Measurement | None,
    light_type: LightType,
    defaults: LightingDefaults,
) -> CutListOut | None:
    if design and (cut_list := derive_from_design(design, defaults)):
        return cut_list
    return derive_from_measurement(measurement, light_type, defaults) if measurement else None


def describe_installations(
    session: Session, property_ids: Collection[UUID]
) -> list[InstallationOut]:
    statement = select(Installation).where(Installation.property_id.in_(property_ids))
    installations = {record.property_id: record for record in session.scalars(statement)}
    defaults = get_lighting_defaults(session)
    designs = load_designs(session, property_ids)
    measurements = load_measurements(session, property_ids)
    light_types = load_sold_light_types(session, property_ids)
    photos_by_property_id = load_photos(session, property_ids)
    bins_by_property_id = load_property_bins(session, property_ids)

    def describe_installation(property_id: UUID) -> InstallationOut:
        design = designs.get(property_id)
        photos = photos_by_property_id[property_id]
        light_type = light_types.get(property_id, LightType.C9)
        return InstallationOut.model_validate(
            {
                "property_id": property_id,
                "details": installations.get(property_id, InstallationDetailsOut()),
                "bins": bins_by_property_id[property_id],
                "mockup": design and design.render.mockup,
                "cut_list": derive_cut_list(
                    design, measurements.get(property_id), light_type, defaults
                ),
                "photos": [photo.media for photo in photos],
                "photos_taken_at": photos[0].recorded_at if photos else None,
            }
        )

    return [describe_installation(property_id) for property_id in property_ids]
