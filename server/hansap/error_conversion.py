"""The one mapping from any exception to an API error, for HTTP and socket requests."""

import structlog
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from hansap.errors import ApiError, DatabaseUnavailableError, InternalError, InvalidInputError

logger = structlog.get_logger()


def convert_validation_error(error: RequestValidationError | ValidationError) -> ApiError:
    """Name each field and its failed rule, without echoing the rejected values."""
    fields: dict[str, str] = {}
    messages: list[str] = []
    for item in error.errors():
        # A request's location starts with its part, such as "query", which can be a field too.
        location = item["loc"][1:] if isinstance(error, RequestValidationError) else item["loc"]
        field = next((name for name in location if isinstance(name, str)), "body")
        if field not in fields:
            fields[field] = item["type"]
            messages.append(f"{field}: {item['msg']}")
    return InvalidInputError("; ".join(messages), fields=fields)


def is_database_unavailable(error: Exception) -> bool:
    has_lost_connection = isinstance(error, DBAPIError) and error.connection_invalidated
    return has_lost_connection or isinstance(error, OperationalError | PoolTimeoutError)


def convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return convert_validation_error(error)
    if is_database_unavailable(error):
        logger.error("database_unavailable", exc_info=error)
        return DatabaseUnavailableError("the database did not answer; retry the request")
    logger.error("unhandled_error", exc_info=error)
    return InternalError("the server failed to handle the request")
