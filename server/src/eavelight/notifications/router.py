from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import SignedIn
from eavelight.core.pagination import Page
from eavelight.notifications import service
from eavelight.notifications.models import Notification
from eavelight.notifications.schemas import (
    NotificationCountsOut,
    NotificationOut,
    NotificationQuery,
)

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
def list_notifications(
    context: SignedIn, query: Annotated[NotificationQuery, Query()]
) -> Page[NotificationOut]:
    page = service.list_notifications(context.session, context.user.id, query)
    return Page[NotificationOut].model_validate(page)


@router.get("/counts")
def count_notifications(context: SignedIn) -> NotificationCountsOut:
    return NotificationCountsOut(unread=service.count_unread(context.session, context.user.id))


@router.post("/read", status_code=204)
def mark_all_notifications_read(context: SignedIn) -> None:
    service.mark_read(context.session, Notification.user_id == context.user.id)


@router.get("/{id}")
def get_notification(context: SignedIn, id: UUID) -> NotificationOut:
    notification = service.get_notification(context.session, context.user.id, id)
    return NotificationOut.model_validate(notification)


@router.post("/{id}/read", status_code=204)
def mark_notification_read(context: SignedIn, id: UUID) -> None:
    notification = service.get_notification(context.session, context.user.id, id)
    service.mark_read(context.session, Notification.id == notification.id)
