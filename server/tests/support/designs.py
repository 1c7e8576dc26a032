"""Creates renders and designs through the API."""

from tests.support.records import create_property, upload_photo

EAVE = {"points": [[5, 20], [60, 20]]}


def run_in_background(api, path, body):
    """POST `body`, and return the resource at the answer's Location."""
    response = api.send("POST", path, body)
    assert response.status_code == 202, response.text
    return api.get(response.headers["Location"])


def generate_render(api, **fields):
    photo_key = fields.pop("photoKey", None) or upload_photo(api)["key"]
    body = {"photoKey": photo_key, "lightType": "c9", "colour": "warm_white", "pattern": "solid"}
    return run_in_background(api, "/designs/generate", body | {"lines": [EAVE]} | fields)


def create_design(api, property_=None, **scene_fields):
    property_ = property_ or create_property(api)
    render = generate_render(api, **scene_fields)
    return api.post("/designs", {"propertyId": property_["id"], "renderId": render["id"]})
