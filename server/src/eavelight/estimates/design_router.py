"""The design routes that also change estimates, which the designs package cannot import."""

from uuid import UUID

from fastapi import APIRouter

from eavelight.accounts.access import Office
from eavelight.designs.schemas import DesignOut, DesignUpdate
from eavelight.estimates import design_changes

router = APIRouter(prefix="/designs", tags=["designs"])


@router.patch("/{id}")
def update_design(context: Office, id: UUID, body: DesignUpdate) -> DesignOut:
    return DesignOut.model_validate(
        design_changes.update_attached_design(context.session, id, body)
    )


@router.delete("/{id}", status_code=204)
def delete_design(context: Office, id: UUID) -> None:
    design_changes.delete_attached_design(context.session, id)
