"""Imports every model, so that `metadata` describes the whole schema."""

from hansap import rate_limits
from hansap.auth import models as auth_models
from hansap.notifications import models as notification_models
from hansap.orders import models as order_models
from hansap.realtime import models as realtime_models
from hansap.subscriptions import models as subscription_models
from hansap.tables import Base
from hansap.work_records import models as work_record_models

MODEL_MODULES = (
    auth_models,
    notification_models,
    order_models,
    rate_limits,
    realtime_models,
    subscription_models,
    work_record_models,
)

metadata = Base.metadata
