from uuid import UUID

from eavelight.catalog.models import LightType
from eavelight.core.schemas import Cents, Name, Omittable, PatchSchema, Schema


class ProductCreate(Schema):
    name: Name
    unit: Name = "each"
    unit_price: Cents
    renewal_price: Cents | None = None
    taxable: bool = True
    light_type: LightType | None = None
    inventory_item_id: UUID | None = None


class ProductUpdate(PatchSchema):
    name: Omittable[Name] = None
    unit: Omittable[Name] = None
    unit_price: Omittable[Cents] = None
    renewal_price: Cents | None = None
    taxable: Omittable[bool] = None
    light_type: LightType | None = None
    inventory_item_id: UUID | None = None


class ProductOut(ProductCreate):
    id: UUID
    version: int
