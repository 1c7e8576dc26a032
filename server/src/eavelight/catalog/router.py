from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Admin, Office
from eavelight.catalog import service
from eavelight.catalog.models import Product
from eavelight.catalog.schemas import ProductCreate, ProductOut, ProductUpdate
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page, PageQuery
from eavelight.core.records import get_record

router = APIRouter(prefix="/products", tags=["products"])


@router.get("")
def list_products(context: Office, query: Annotated[PageQuery, Query()]) -> Page[ProductOut]:
    return Page[ProductOut].model_validate(service.list_products(context.session, query))


@router.post("", status_code=201)
def create_product(context: Admin, body: ProductCreate, idempotency: Idempotency) -> ProductOut:
    session = context.session
    return ProductOut.model_validate(
        idempotency.create_once(session, Product, lambda: service.create_product(session, body))
    )


@router.patch("/{id}")
def update_product(context: Admin, id: UUID, body: ProductUpdate) -> ProductOut:
    return ProductOut.model_validate(service.update_product(context.session, id, body))


@router.delete("/{id}", status_code=204)
def delete_product(context: Admin, id: UUID) -> None:
    context.session.delete(get_record(context.session, Product, id))
