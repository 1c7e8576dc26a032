from enum import StrEnum


class ImportField(StrEnum):
    """What a column holds."""

    NAME = "name"
    FIRST_NAME = "first_name"
    MIDDLE_NAME = "middle_name"
    LAST_NAME = "last_name"
    COMPANY = "company"
    EMAIL = "email"
    PHONE = "phone"
    NOTES = "notes"
    STATUS = "status"
    INACTIVE = "inactive"
    CLIENT_ID = "client_id"
    ADDRESS = "address"
    STREET = "street"
    UNIT = "unit"
    CITY = "city"
    STATE = "state"
    ZIP = "zip"
    LATITUDE = "latitude"
    LONGITUDE = "longitude"
    COORDINATES = "coordinates"
    BIN = "bin"
    LAST_SEASON_PRICE = "last_season_price"


NAME_FIELDS = {ImportField.NAME, ImportField.FIRST_NAME, ImportField.LAST_NAME, ImportField.COMPANY}
STREET_FIELDS = {ImportField.ADDRESS, ImportField.STREET}
ADDRESS_PART_FIELDS = {ImportField.UNIT, ImportField.CITY, ImportField.STATE, ImportField.ZIP}
PROPERTY_DETAIL_FIELDS = {
    ImportField.LATITUDE,
    ImportField.LONGITUDE,
    ImportField.COORDINATES,
    ImportField.BIN,
    ImportField.LAST_SEASON_PRICE,
}
PROPERTY_FIELDS = STREET_FIELDS | ADDRESS_PART_FIELDS | PROPERTY_DETAIL_FIELDS
