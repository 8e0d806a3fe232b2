"""One JSON object per log line, with the request id where there is one."""

import logging
import sys
import traceback

import psycopg
import structlog

# Loggers that print request URLs, socket payloads or a line per scheduler tick below WARNING.
VERBOSE_LOGGERS = ("uvicorn", "websockets", "apscheduler", "alembic", "socketio", "engineio")


def format_exception(exc_info: structlog.typing.ExcInfo) -> str:
    """Omit the detail of PostgreSQL's errors, which quotes the values of the rejected row."""
    error: BaseException | None = exc_info[1]
    text = "".join(traceback.format_exception(error))
    while error:
        if isinstance(error, psycopg.Error) and error.diag.message_detail:
            text = text.replace(error.diag.message_detail, "(omitted)")
        error = error.__cause__ or error.__context__
    return text


def configure_logging(level: int = logging.INFO) -> None:
    processors: list[structlog.typing.Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
    logging.captureWarnings(True)
    for name in VERBOSE_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)
