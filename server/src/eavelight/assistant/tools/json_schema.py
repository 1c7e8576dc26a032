"""Flat JSON Schemas for tool arguments, which every chat template can render in full."""

from typing import Any

from pydantic import BaseModel

OMITTED_KEYWORDS = {"$defs", "$ref", "anyOf", "title"}


def flatten_schema(schema: dict[str, Any], definitions: dict[str, Any]) -> dict[str, Any]:
    """Inline each `$ref`, and reduce each optional value's `anyOf` to its non-null member."""
    flat = {
        keyword: value
        for keyword, value in schema.items()
        if keyword not in OMITTED_KEYWORDS and value is not None
    }
    if "anyOf" in schema:
        return flatten_schema(schema["anyOf"][0], definitions) | flat
    if "$ref" in schema:
        return flatten_schema(definitions[schema["$ref"].rpartition("/")[2]], definitions) | flat
    if "items" in flat:
        flat["items"] = flatten_schema(flat["items"], definitions)
    if "properties" in flat:
        flat["properties"] = {
            name: flatten_schema(value, definitions) for name, value in flat["properties"].items()
        }
    return flat


def build_json_schema(model: type[BaseModel]) -> dict[str, Any]:
    schema = model.model_json_schema()
    return flatten_schema(schema, schema.get("$defs", {}))
