"""Raises a proposal's revision when one of its pictures changes, so a stale approval fails."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.designs.models import Design
from eavelight.designs.schemas import DesignUpdate
from eavelight.designs.service import (
    delete_design,
    lock_editable_design,
    share_mockups,
    update_design,
)
from eavelight.estimates.models import Estimate, EstimateDesign, EstimateStatus


def lock_unsigned_proposals(session: Session, design_id: UUID) -> list[Estimate]:
    """Call this before locking the design, since an approval locks in that order too."""
    estimate_ids = select(EstimateDesign.estimate_id).filter_by(design_id=design_id)
    # Drafts are locked as well, because one may be sent concurrently.
    estimates = session.scalars(
        select(Estimate)
        .where(Estimate.id.in_(estimate_ids), Estimate.status != EstimateStatus.APPROVED)
        .order_by(Estimate.id)
        .with_for_update(of=Estimate, key_share=True)
    )
    return [estimate for estimate in estimates if estimate.status != EstimateStatus.DRAFT]


def update_attached_design(session: Session, design_id: UUID, body: DesignUpdate) -> Design:
    proposals = lock_unsigned_proposals(session, design_id)
    previous_render_id = lock_editable_design(session, design_id).render_id
    design = update_design(session, design_id, body)
    if design.render_id != previous_render_id:
        for estimate in proposals:
            estimate.revision += 1
    if proposals or design.sent_at:
        share_mockups([design])
    return design


def delete_attached_design(session: Session, design_id: UUID) -> None:
    for estimate in lock_unsigned_proposals(session, design_id):
        estimate.revision += 1
    delete_design(session, design_id)
