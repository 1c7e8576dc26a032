from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page
from eavelight.core.records import get_record
from eavelight.measurements import service
from eavelight.measurements.models import Measurement
from eavelight.measurements.schemas import (
    MeasurementCreate,
    MeasurementOut,
    MeasurementQuery,
    MeasurementUpdate,
)

router = APIRouter(prefix="/measurements", tags=["measurements"])


@router.get("")
def list_measurements(
    context: Office, query: Annotated[MeasurementQuery, Query()]
) -> Page[MeasurementOut]:
    return Page[MeasurementOut].model_validate(service.list_measurements(context.session, query))


@router.post("", status_code=201)
def create_measurement(
    context: Office, body: MeasurementCreate, idempotency: Idempotency
) -> MeasurementOut:
    """Save a measurement, and add its photo to the property if it is not there yet."""
    session = context.session
    measurement = idempotency.create_once(
        session, Measurement, lambda: service.create_measurement(session, body)
    )
    return MeasurementOut.model_validate(measurement)


@router.get("/{id}")
def get_measurement(context: Office, id: UUID) -> MeasurementOut:
    return MeasurementOut.model_validate(get_record(context.session, Measurement, id))


@router.patch("/{id}")
def update_measurement(context: Office, id: UUID, body: MeasurementUpdate) -> MeasurementOut:
    return MeasurementOut.model_validate(service.update_measurement(context.session, id, body))


@router.delete("/{id}", status_code=204)
def delete_measurement(context: Office, id: UUID) -> None:
    context.session.delete(get_record(context.session, Measurement, id))
