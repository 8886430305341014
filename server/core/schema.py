"""drf-spectacular postprocessing hooks that complete the OpenAPI document."""

from typing import Any

Document = dict[str, Any]

ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}}


def require_response_fields(result: Document, **context: Any) -> Document:
    """Mark each field of a response schema as required: only a request may omit a field."""
    for name, schema in result["components"]["schemas"].items():
        if "properties" in schema and not name.endswith("Request"):
            schema["required"] = sorted(schema["properties"])
    return result


def add_common_errors(result: Document, **context: Any) -> Document:
    """Add the error responses that the framework produces before or around a view."""
    for path in result["paths"].values():
        for operation in path.values():
            descriptions = {
                "400": "The request is invalid.",
                "503": "A service that the request needs is unavailable.",
            }
            if any(operation.get("security", [])):
                descriptions["401"] = "The bearer token is missing, unknown or revoked."
            if "requestBody" in operation:
                descriptions["413"] = "The request body is too large."
                descriptions["415"] = "The request body is not JSON."
            errors = {
                status_code: {"content": ERROR_CONTENT, "description": description}
                for status_code, description in descriptions.items()
            }
            operation["responses"] = dict(sorted((operation["responses"] | errors).items()))
    return result
