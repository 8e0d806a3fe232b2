"""API errors as HTTP responses, and their description in the OpenAPI file."""

from collections import defaultdict
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from hansap.error_conversion import convert_to_api_error
from hansap.errors import ApiError, ErrorResponse, InvalidInputError

ResponseDescriptions = dict[int | str, dict[str, Any]]

COMMON_RESPONSES: ResponseDescriptions = {
    400: {"model": ErrorResponse, "description": "malformed_request"},
    413: {
        "description": "The request body exceeds the route's limit.",
        "content": {"text/plain": {"schema": {"type": "string"}}},
    },
    422: {"model": ErrorResponse, "description": "invalid_input"},
    429: {"model": ErrorResponse, "description": "rate_limited"},
    503: {"model": ErrorResponse, "description": "database_unavailable"},
}


def describe_errors(*error_classes: type[ApiError]) -> ResponseDescriptions:
    """Return a route's `responses`, which list the codes of `error_classes` by status."""
    codes_by_status: dict[int, list[str]] = defaultdict(list)
    for error_class in error_classes:
        codes_by_status[error_class.status_code].append(error_class.code)
    for status_code, codes in codes_by_status.items():
        if status_code in COMMON_RESPONSES:
            codes.append(COMMON_RESPONSES[status_code]["description"])
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(sorted(set(codes)))}
        for status_code, codes in codes_by_status.items()
    }


def build_error_response(error: Exception) -> JSONResponse:
    api_error = convert_to_api_error(error)
    return JSONResponse(api_error.response.model_dump(exclude_none=True), api_error.status_code)


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    return build_error_response(error)


async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
    """Answer an unknown route or method, or an unparsable body, in the API's error format."""
    if isinstance(error.__cause__, ValueError):
        # FastAPI reports invalid UTF-8, and an integer of thousands of digits, in this way.
        return build_error_response(
            InvalidInputError("body cannot be decoded", fields={"body": "json_invalid"})
        )
    code = "not_found" if error.status_code == 404 else "malformed_request"
    return JSONResponse({"code": code, "message": error.detail}, error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_error)
    app.exception_handler(RequestValidationError)(handle_error)
    app.exception_handler(HTTPException)(handle_framework_error)
