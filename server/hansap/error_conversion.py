"""The one mapping from any exception to an API error, for HTTP and socket requests."""

import structlog
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from hansap.errors import ApiError, DatabaseUnavailableError, InternalError, InvalidInputError

logger = structlog.get_logger()

REQUEST_PARTS = ("body", "query", "path", "header")


def convert_validation_error(error: RequestValidationError | ValidationError) -> ApiError:
    """Name each field and its failed rule, without echoing the rejected values."""
    fields: dict[str, str] = {}
    messages: list[str] = []
    for item in error.errors():
        names = (part for part in item["loc"] if isinstance(part, str))
        field = next((name for name in names if name not in REQUEST_PARTS), "body")
        if field not in fields:
            fields[field] = item["type"]
            messages.append(f"{field}: {item['msg']}")
    return InvalidInputError("; ".join(messages), fields=fields)


def convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return convert_validation_error(error)
    if isinstance(error, OperationalError | PoolTimeoutError):
        logger.error("database_unavailable", exc_info=error)
        return DatabaseUnavailableError("the database did not answer; retry the request")
    logger.error("unhandled_error", exc_info=error)
    return InternalError("the server failed to handle the request")
