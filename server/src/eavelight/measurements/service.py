from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.clients.property_service import add_photo
from eavelight.core.pagination import RecordPage, paginate
from eavelight.core.records import add_record, apply_changes, lock_record
from eavelight.measurements.footage import calculate_footage
from eavelight.measurements.models import Measurement
from eavelight.measurements.schemas import (
    MeasurementCreate,
    MeasurementQuery,
    MeasurementUpdate,
    ScaleReference,
    TracedLine,
)


def list_measurements(session: Session, query: MeasurementQuery) -> RecordPage[Measurement]:
    statement = select(Measurement).filter_by(**query.get_filters("property_id"))
    sort_key = [Measurement.created_at, Measurement.id]
    return paginate(session, statement, query, sort_key, descending=True)


def create_measurement(session: Session, body: MeasurementCreate) -> Measurement:
    footage = calculate_footage(body.references, body.lines)
    add_photo(session, body.property_id, body.photo_key)
    measurement = Measurement(property_id=body.property_id, photo_id=body.photo_key, **footage)
    return add_record(session, measurement)


def update_measurement(
    session: Session, measurement_id: UUID, body: MeasurementUpdate
) -> Measurement:
    measurement = lock_record(session, Measurement, measurement_id)
    references = body.references or [
        ScaleReference.model_validate(reference) for reference in measurement.references
    ]
    lines = body.lines or [TracedLine.model_validate(line) for line in measurement.lines]
    apply_changes(measurement, calculate_footage(references, lines), body.version)
    return measurement
