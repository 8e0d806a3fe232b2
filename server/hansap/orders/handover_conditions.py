"""SQL conditions on a job's linked handover."""

from sqlalchemy import ColumnElement, exists, func
from sqlalchemy.orm import aliased

from hansap.orders.enums import ABANDONED_STATES
from hansap.orders.models import Order
from hansap.tables import inline_enum

Handover = aliased(Order)


def is_handover_of(job: type[Order]) -> ColumnElement[bool]:
    """Match the one `Handover` of `job` that is neither cancelled nor expired."""
    abandoned_states = [inline_enum(state) for state in ABANDONED_STATES]
    return (Handover.original_order_id == job.id) & Handover.state.not_in(abandoned_states)


def is_handed_over(job: type[Order]) -> ColumnElement[bool]:
    """Whether a colleague has taken `job`, and has not finished before its last day."""
    planned_days = func.coalesce(job.end_date, job.work_date) - job.work_date + 1
    return (
        exists()
        .where(
            is_handover_of(job),
            Handover.assigned_operator_id.is_not(None),
            func.coalesce(Handover.job_days, planned_days)
            >= func.coalesce(job.job_days, planned_days),
        )
        .correlate_except(Handover)
    )
