from math import ceil
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from eavelight.catalog.models import LightType
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.ports import MediaStorage
from eavelight.core.records import lock_record, reload_record
from eavelight.designs.service import approve_design
from eavelight.documents.service import set_items
from eavelight.estimates.discount_deadline import has_expired_discount
from eavelight.estimates.models import IS_SIGNED, Estimate, EstimateStatus, Signature
from eavelight.estimates.service import check_not_superseded, sync_opportunity
from eavelight.invoices.from_estimate import revise_invoice
from eavelight.jobs.booking import change_job, lock_jobs
from eavelight.jobs.models import Job, JobStatus, JobType
from eavelight.jobs.service import create_missing_jobs
from eavelight.media.service import attach_media, store_image
from eavelight.opportunities.models import LeadSource, Stage
from eavelight.opportunities.service import create_opportunity
from eavelight.proposals.schemas import ProposalApproval, SignatureIn
from eavelight.proposals.signature import draw_signature
from eavelight.timeline.models import ActivityKind
from eavelight.timeline.recording import record_document_activity

FOOT_UNITS = {"ft", "foot", "feet"}


def select_extras(estimate: Estimate, selected_indexes: list[int]) -> None:
    items = estimate.get_line_items()
    optional_indexes = {index for index, item in enumerate(items) if item.optional}
    if not optional_indexes.issuperset(selected_indexes):
        raise InvalidFieldError("selectedItemIndexes", "Only optional items can be chosen")
    for index in optional_indexes:
        items[index].selected = index in selected_indexes
    set_items(estimate, items)


def get_job_types(estimate: Estimate) -> list[JobType]:
    light_types = {item.light_type for item in estimate.get_line_items() if item.is_included}
    is_permanent = light_types - {None} == {LightType.PERMANENT}
    return [JobType.INSTALL] if is_permanent else [JobType.INSTALL, JobType.TAKEDOWN]


def cancel_unneeded_takedowns(session: Session, opportunity_id: UUID) -> None:
    """Cancel the unstarted takedowns of an opportunity whose signed estimates are all permanent.

    They also lose `opportunity_id`, since even a cancelled takedown marks a sale as seasonal.
    """
    estimates = session.scalars(
        select(Estimate).where(Estimate.opportunity_id == opportunity_id, IS_SIGNED)
    ).all()
    if any(JobType.TAKEDOWN in get_job_types(estimate) for estimate in estimates):
        return
    takedowns = lock_jobs(
        session,
        Job.opportunity_id == opportunity_id,
        Job.type == JobType.TAKEDOWN,
        Job.status.in_([JobStatus.SCHEDULED, JobStatus.CANCELLED]),
    )
    changes = {"status": JobStatus.CANCELLED, "route_position": None, "opportunity_id": None}
    for takedown in takedowns:
        change_job(session, takedown, changes)


def calculate_footage(estimate: Estimate) -> int | None:
    items = estimate.get_line_items()
    feet = sum(item.qty for item in items if item.is_included and item.unit.lower() in FOOT_UNITS)
    return ceil(feet) or None


def separate_from_other_seasons(session: Session, estimate: Estimate) -> None:
    """Move `estimate` to a new opportunity if its own was won for another season.

    An opportunity has one install and one takedown, so a second season would get no jobs.
    """
    is_won_for_other_season = exists().where(
        Estimate.opportunity_id == estimate.opportunity_id,
        Estimate.season != estimate.season,
        IS_SIGNED,
    )
    if session.scalar(select(is_won_for_other_season)):
        opportunity = create_opportunity(session, estimate.client_id, estimate.property_id)
        opportunity.lead_source = LeadSource.RETURNING
        estimate.opportunity_id = opportunity.id


def add_signature(
    session: Session,
    storage: MediaStorage,
    estimate: Estimate,
    signature: SignatureIn,
    ip_address: str | None,
) -> None:
    image = store_image(session, storage, draw_signature(signature))
    attach_media(image, "estimate", estimate.id, estimate.client_id, field="signature")
    session.add(
        Signature(
            estimate_id=estimate.id, name=signature.name, image_id=image.id, ip_address=ip_address
        )
    )


def approve_proposal(
    session: Session,
    storage: MediaStorage,
    estimate_id: UUID,
    approval: ProposalApproval,
    ip_address: str | None = None,
) -> Estimate:
    estimate = lock_record(session, Estimate, estimate_id)
    if has_expired_discount(session, estimate):
        message = "The early-booking discount has ended. Review the new total, then sign again."
        raise ConflictError(message, code="stale_revision")
    if approval.revision != estimate.revision:
        message = "This proposal was just updated. Review the changes, then sign again."
        raise ConflictError(message, code="stale_revision")
    if estimate.status == EstimateStatus.APPROVED:
        return estimate
    if estimate.status == EstimateStatus.DECLINED:
        raise ConflictError("This proposal was declined. Ask for it to be sent again.")

    if approval.selected_item_indexes is not None:
        select_extras(estimate, approval.selected_item_indexes)
    if estimate.supersedes_estimate_id:
        original = lock_record(session, Estimate, estimate.supersedes_estimate_id)
        check_not_superseded(session, original)
        original.superseded_by_estimate_id = estimate.id
    else:
        separate_from_other_seasons(session, estimate)
    estimate.status = EstimateStatus.APPROVED
    record_document_activity(
        session, ActivityKind.ESTIMATE_SIGNED, estimate, signer_name=approval.signature.name
    )
    sync_opportunity(session, estimate, Stage.WON)
    revise_invoice(session, estimate)
    if estimate.supersedes_estimate_id:
        cancel_unneeded_takedowns(session, estimate.opportunity_id)
    create_missing_jobs(
        session,
        get_job_types(estimate),
        opportunity_id=estimate.opportunity_id,
        client_id=estimate.client_id,
        property_id=estimate.property_id,
        project_id=estimate.project_id,
        season=estimate.season,
        footage=calculate_footage(estimate),
    )
    # The designs are part of what was signed, so they must not change either.
    for design_id in estimate.design_ids:
        approve_design(session, design_id)
    add_signature(session, storage, estimate, approval.signature, ip_address)
    return reload_record(session, estimate)
