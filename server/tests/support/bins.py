from tests.support.records import create_property


def create_bin(api, **fields):
    property_id = fields.pop("propertyId", None) or create_property(api)["id"]
    return api.post("/storage-bins", {"propertyId": property_id} | fields)
