"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from hansap.distance import Cube

revision = "0001"
down_revision = None


NOTIFICATION_KINDS = """
    new_order price_raised order_accepted order_unfilled order_expired order_cancelled
    order_completed bid_received bidding_ended bid_won bid_lost work_reminder handover_taken
    handover_ended colleague_withdrawn no_show_reported no_show_disputed no_show_upheld
    no_show_dismissed user_restricted work_record_entered work_record_confirmed rating_received
    ratings_revealed licence_verified licence_rejected chat_message
"""


def define_enum(name: str, values: str) -> sa.Enum:
    return sa.Enum(*values.split(), name=name, native_enum=False, create_constraint=True, length=32)


def define_point(prefix: str) -> sa.Computed:
    lat, lng = f"radians({prefix}_lat)", f"radians({prefix}_lng)"
    return sa.Computed(
        f"CASE WHEN {prefix}_lat IS NOT NULL THEN cube(ARRAY[6371000 * cos({lat}) * cos({lng}),"
        f" 6371000 * cos({lat}) * sin({lng}), 6371000 * sin({lat})]) END",
        persisted=True,
    )


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS cube")
    op.create_table(
        "price_tallies",
        sa.Column(
            "bucket_class", define_enum("bucketclass", "0.1 0.3 0.6 1.0 breaker"), nullable=False
        ),
        sa.Column("completed_on", sa.Date(), nullable=False),
        sa.Column("price_krw", sa.Integer(), nullable=False),
        sa.Column("job_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "bucket_class", "completed_on", "price_krw", name=op.f("pk_price_tallies")
        ),
    )
    op.create_table(
        "push_deliveries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("event_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("is_broadcast", sa.Boolean(), nullable=False),
        sa.Column("distance_m", sa.Integer(), server_default="0", nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("available_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_deliveries")),
    )
    op.create_index(
        op.f("ix_push_deliveries_is_broadcast_distance_m_id"),
        "push_deliveries",
        ["is_broadcast", "distance_m", "id"],
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_windows")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_challenges")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("active_role", define_enum("role", "client operator"), nullable=False),
        sa.Column("locale", define_enum("locale", "ko en"), nullable=False),
        sa.Column("restricted_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_subject_hash", sa.Text(), nullable=True),
        sa.Column("notify_new_orders", sa.Boolean(), nullable=False),
        sa.Column("notify_bids", sa.Boolean(), nullable=False),
        sa.Column("notify_order_updates", sa.Boolean(), nullable=False),
        sa.Column("notify_chat", sa.Boolean(), nullable=False),
        sa.Column("notify_own_classes_only", sa.Boolean(), nullable=False),
        sa.Column("quiet_start", sa.Text(), nullable=True),
        sa.Column("quiet_end", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(auth_subject IS NULL) = (deleted_at IS NOT NULL)", name=op.f("ck_users_auth_subject")
        ),
        sa.CheckConstraint(
            "(quiet_start IS NULL) = (quiet_end IS NULL)", name=op.f("ck_users_quiet_hours")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        op.f("ix_users_auth_subject"),
        "users",
        ["auth_subject"],
        unique=True,
        postgresql_where=sa.text("auth_subject IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_users_deleted_subject_hash"),
        "users",
        ["deleted_subject_hash"],
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"])
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"])
    op.create_table(
        "equipment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "bucket_class", define_enum("bucketclass", "0.1 0.3 0.6 1.0 breaker"), nullable=False
        ),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("undercarriage", define_enum("undercarriage", "wheeled tracked"), nullable=True),
        sa.Column("attachments", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["users.id"], name=op.f("fk_equipment_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_equipment")),
    )
    op.create_index(op.f("ix_equipment_operator_id"), "equipment", ["operator_id"])
    op.create_table(
        "licence_images",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("jpeg", sa.LargeBinary(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["users.id"], name=op.f("fk_licence_images_operator_id")
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_licence_images")),
        sa.UniqueConstraint("operator_id", name=op.f("uq_licence_images_operator_id")),
    )
    op.create_table(
        "operator_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("yard_address", sa.Text(), nullable=True),
        sa.Column("yard_district", sa.Text(), nullable=True),
        sa.Column("yard_lat", sa.Double(), nullable=True),
        sa.Column("yard_lng", sa.Double(), nullable=True),
        sa.Column("yard_point", Cube(), define_point("yard"), nullable=True),
        sa.Column("years_experience", sa.Integer(), nullable=False),
        sa.Column("licence_image_key", sa.Uuid(), nullable=True),
        sa.Column(
            "licence_status",
            define_enum("licencestatus", "none pending verified rejected"),
            nullable=False,
        ),
        sa.Column("licence_rejection_reason", sa.Text(), nullable=True),
        sa.Column("is_awaiting_licence_result", sa.Boolean(), nullable=False),
        sa.Column("tier", define_enum("tier", "free lite vip"), nullable=False),
        sa.Column("tier_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("monthly_action_count", sa.Integer(), nullable=False),
        sa.Column("monthly_action_period", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "num_nulls(yard_address, yard_district, yard_lat, yard_lng) IN (0, 4)",
            name=op.f("ck_operator_profiles_yard"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_operator_profiles_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_operator_profiles")),
    )
    op.create_index(
        "ix_operator_profiles_licence_result",
        "operator_profiles",
        ["user_id"],
        postgresql_where=sa.text("is_awaiting_licence_result"),
    )
    op.create_index(
        op.f("ix_operator_profiles_yard_point"),
        "operator_profiles",
        ["yard_point"],
        postgresql_using="gist",
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("poster_id", sa.Uuid(), nullable=False),
        sa.Column("poster_role", define_enum("role", "client operator"), nullable=False),
        sa.Column("type", define_enum("ordertype", "general urgent monthly"), nullable=False),
        sa.Column(
            "state",
            define_enum(
                "orderstate", "open bidding assigned in_progress completed cancelled expired"
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("site_address", sa.Text(), nullable=False),
        sa.Column("area_name", sa.Text(), nullable=False),
        sa.Column("site_lat", sa.Double(), nullable=False),
        sa.Column("site_lng", sa.Double(), nullable=False),
        sa.Column("site_point", Cube(), define_point("site"), nullable=False),
        sa.Column("access_note", sa.Text(), nullable=True),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("start_time", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("work_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("bidding_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "bucket_class", define_enum("bucketclass", "0.1 0.3 0.6 1.0 breaker"), nullable=False
        ),
        sa.Column("undercarriage", define_enum("undercarriage", "wheeled tracked"), nullable=True),
        sa.Column("attachments", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("price_krw", sa.Integer(), nullable=True),
        sa.Column("price_raise_count", sa.Integer(), nullable=False),
        sa.Column(
            "payment_term",
            define_enum("paymentterm", "same_day within_week month_end next_month_end"),
            nullable=True,
        ),
        sa.Column("operators_in_range", sa.Integer(), nullable=True),
        sa.Column("original_order_id", sa.Uuid(), nullable=True),
        sa.Column("original_client_id", sa.Uuid(), nullable=True),
        sa.Column("assigned_operator_id", sa.Uuid(), nullable=True),
        sa.Column("agreed_price_krw", sa.Integer(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_by", sa.Uuid(), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("is_cancelled_after_block", sa.Boolean(), nullable=False),
        sa.Column("job_days", sa.Integer(), nullable=True),
        sa.Column("operator_job_days", sa.Integer(), nullable=True),
        sa.Column("total_krw", sa.BigInteger(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(state IN ('open', 'bidding', 'assigned', 'in_progress')) = (closed_at IS NULL)",
            name=op.f("ck_orders_closed_at"),
        ),
        sa.CheckConstraint(
            "(type = 'general') = (bidding_ends_at IS NULL)", name=op.f("ck_orders_bidding_window")
        ),
        sa.CheckConstraint(
            "(type = 'general') = (price_krw IS NOT NULL)", name=op.f("ck_orders_price")
        ),
        sa.CheckConstraint(
            "(type = 'monthly') = (end_date IS NOT NULL)", name=op.f("ck_orders_end_date")
        ),
        sa.CheckConstraint(
            "state = 'cancelled' OR (assigned_operator_id IS NOT NULL)"
            " = (state IN ('assigned', 'in_progress', 'completed'))",
            name=op.f("ck_orders_assignment"),
        ),
        sa.CheckConstraint(
            "(assigned_operator_id IS NULL) = (agreed_price_krw IS NULL)",
            name=op.f("ck_orders_agreed_price"),
        ),
        sa.CheckConstraint(
            "assigned_operator_id <> poster_id", name=op.f("ck_orders_distinct_parties")
        ),
        sa.ForeignKeyConstraint(
            ["assigned_operator_id"], ["users.id"], name=op.f("fk_orders_assigned_operator_id")
        ),
        sa.ForeignKeyConstraint(
            ["cancelled_by"], ["users.id"], name=op.f("fk_orders_cancelled_by")
        ),
        sa.ForeignKeyConstraint(
            ["original_client_id"], ["users.id"], name=op.f("fk_orders_original_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["original_order_id"], ["orders.id"], name=op.f("fk_orders_original_order_id")
        ),
        sa.ForeignKeyConstraint(["poster_id"], ["users.id"], name=op.f("fk_orders_poster_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint(
            "poster_id", "idempotency_key", name=op.f("uq_orders_poster_id_idempotency_key")
        ),
    )
    op.create_index(
        "ix_orders_active_jobs",
        "orders",
        ["assigned_operator_id", "starts_at", "id"],
        postgresql_where=sa.text("state IN ('open', 'bidding', 'assigned', 'in_progress')"),
    )
    op.create_index(
        "ix_orders_active_posted",
        "orders",
        ["poster_id", "starts_at", "id"],
        postgresql_where=sa.text("state IN ('open', 'bidding', 'assigned', 'in_progress')"),
    )
    op.create_index(
        "ix_orders_due_bidding_end",
        "orders",
        ["bidding_ends_at"],
        postgresql_where=sa.text("state IN ('open', 'bidding')"),
    )
    op.create_index(
        "ix_orders_due_completion",
        "orders",
        ["work_ends_at"],
        postgresql_where=sa.text("state IN ('assigned', 'in_progress')"),
    )
    op.create_index(
        "ix_orders_due_reminder",
        "orders",
        ["reminder_due_at"],
        postgresql_where=sa.text("state IN ('open', 'bidding', 'assigned', 'in_progress')"),
    )
    op.create_index(
        "ix_orders_due_start",
        "orders",
        ["starts_at"],
        postgresql_where=sa.text("state IN ('open', 'bidding', 'assigned', 'in_progress')"),
    )
    op.create_index(
        "ix_orders_jobs",
        "orders",
        ["assigned_operator_id", "starts_at", "id"],
        postgresql_where=sa.text("assigned_operator_id IS NOT NULL"),
        postgresql_include=["state", "operator_job_days"],
    )
    op.create_index(
        "ix_orders_local_sites",
        "orders",
        ["site_point"],
        postgresql_where=sa.text(
            "closed_at IS NULL AND assigned_operator_id IS NULL AND type <> 'monthly'"
        ),
        postgresql_using="gist",
    )
    op.create_index(
        "ix_orders_monthly_sites",
        "orders",
        ["site_point"],
        postgresql_where=sa.text(
            "closed_at IS NULL AND assigned_operator_id IS NULL AND type = 'monthly'"
        ),
        postgresql_using="gist",
    )
    op.create_index(
        "ix_orders_one_handover",
        "orders",
        ["original_order_id"],
        unique=True,
        postgresql_where=sa.text(
            "original_order_id IS NOT NULL AND state NOT IN ('cancelled', 'expired')"
        ),
    )
    op.create_index(
        "ix_orders_original_client",
        "orders",
        ["original_client_id"],
        postgresql_where=sa.text("original_client_id IS NOT NULL"),
    )
    op.create_index(
        "ix_orders_posted",
        "orders",
        ["poster_id", "starts_at", "id"],
        postgresql_include=["state", "job_days", "assigned_operator_id"],
    )
    op.create_table(
        "receipts",
        sa.Column("subscription_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("receipt", sa.Text(), nullable=False),
        sa.Column("tier", define_enum("tier", "free lite vip"), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_receipts_user_id")),
        sa.PrimaryKeyConstraint("subscription_id", name=op.f("pk_receipts")),
    )
    op.create_index(op.f("ix_receipts_next_check_at"), "receipts", ["next_check_at"])
    op.create_index(op.f("ix_receipts_user_id"), "receipts", ["user_id"])
    op.create_table(
        "bids",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("amount_krw", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("state", define_enum("bidstate", "active won lost withdrawn"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["operator_id"], ["users.id"], name=op.f("fk_bids_operator_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_bids_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bids")),
        sa.UniqueConstraint("order_id", "operator_id", name=op.f("uq_bids_order_id_operator_id")),
    )
    op.create_index(
        "ix_bids_active", "bids", ["operator_id"], postgresql_where=sa.text("state = 'active'")
    )
    op.create_index(
        "ix_bids_one_won",
        "bids",
        ["order_id"],
        unique=True,
        postgresql_where=sa.text("state = 'won'"),
    )
    op.create_index(
        op.f("ix_bids_operator_id_created_at_id"), "bids", ["operator_id", "created_at", "id"]
    )
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lifted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_blocks_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
    )
    op.create_index(
        op.f("ix_blocks_blocked_id_blocker_id"),
        "blocks",
        ["blocked_id", "blocker_id"],
        postgresql_where=sa.text("lifted_at IS NULL"),
    )
    op.create_index(
        op.f("ix_blocks_blocker_id_blocked_id"),
        "blocks",
        ["blocker_id", "blocked_id"],
        unique=True,
        postgresql_where=sa.text("lifted_at IS NULL"),
    )
    op.create_table(
        "chat_threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["users.id"], name=op.f("fk_chat_threads_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["users.id"], name=op.f("fk_chat_threads_operator_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_chat_threads_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_threads")),
        sa.UniqueConstraint("order_id", name=op.f("uq_chat_threads_order_id")),
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("platform", define_enum("platform", "ios android"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id")),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
    )
    op.create_index(op.f("ix_device_tokens_session_id"), "device_tokens", ["session_id"])
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"])
    op.create_table(
        "no_show_reports",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            define_enum("noshowstatus", "pending disputed upheld dismissed withdrawn"),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dispute_deadline", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dispute_reason", sa.Text(), nullable=True),
        sa.Column("decision", define_enum("noshowdecision", "upheld dismissed"), nullable=True),
        sa.CheckConstraint(
            "decision IS NULL OR status = 'disputed' OR status = decision",
            name=op.f("ck_no_show_reports_decision"),
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_no_show_reports_order_id")
        ),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_no_show_reports")),
    )
    op.create_index(
        "ix_no_show_reports_unresolved",
        "no_show_reports",
        ["dispute_deadline"],
        postgresql_where=sa.text("status IN ('pending', 'disputed')"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("kind", define_enum("notificationkind", NOTIFICATION_KINDS), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("amount_krw", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_notifications_order_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_created_at"), "notifications", ["created_at"])
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
    )
    op.create_table(
        "outbox_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("is_broadcast", sa.Boolean(), nullable=False),
        sa.Column("recipient_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Integer(), nullable=True),
        sa.Column("expanded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("kind", define_enum("notificationkind", NOTIFICATION_KINDS), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("amount_krw", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_outbox_events_actor_id")),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_outbox_events_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_events")),
    )
    op.create_index(op.f("ix_outbox_events_expanded_at"), "outbox_events", ["expanded_at"])
    op.create_index(
        "ix_outbox_events_unexpanded",
        "outbox_events",
        ["is_broadcast", "id"],
        postgresql_where=sa.text("expanded_at IS NULL"),
    )
    op.create_table(
        "ratings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("from_user_id", sa.Uuid(), nullable=False),
        sa.Column("to_user_id", sa.Uuid(), nullable=False),
        sa.Column("to_side", define_enum("role", "client operator"), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("visible_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_stars")),
        sa.ForeignKeyConstraint(
            ["from_user_id"], ["users.id"], name=op.f("fk_ratings_from_user_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_ratings_order_id")),
        sa.ForeignKeyConstraint(["to_user_id"], ["users.id"], name=op.f("fk_ratings_to_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ratings")),
        sa.UniqueConstraint(
            "order_id", "from_user_id", name=op.f("uq_ratings_order_id_from_user_id")
        ),
    )
    op.create_index(
        op.f("ix_ratings_to_user_id_to_side_visible_at"),
        "ratings",
        ["to_user_id", "to_side", "visible_at"],
        postgresql_include=["stars", "tags"],
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_socket_connections_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_socket_connections_user_id")
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"])
    op.create_index(op.f("ix_socket_connections_user_id"), "socket_connections", ["user_id"])
    op.create_table(
        "strikes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("kind", define_enum("strikekind", "cancel no_show"), nullable=False),
        sa.Column("side", define_enum("role", "client operator"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_strikes_order_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_strikes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_strikes")),
        sa.UniqueConstraint(
            "user_id", "order_id", "kind", name=op.f("uq_strikes_user_id_order_id_kind")
        ),
    )
    op.create_table(
        "work_records",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("hours", sa.Double(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("hours > 0 AND hours <= 24", name=op.f("ck_work_records_hours")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_work_records_order_id")),
        sa.PrimaryKeyConstraint("order_id", "work_date", name=op.f("pk_work_records")),
    )
    op.create_table(
        "messages",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_message_id", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["chat_threads.id"], name=op.f("fk_messages_thread_id")
        ),
        sa.PrimaryKeyConstraint("thread_id", "id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "sender_id",
            "thread_id",
            "client_message_id",
            name=op.f("uq_messages_sender_id_thread_id_client_message_id"),
        ),
    )
    op.create_table(
        "thread_members",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("counterpart_id", sa.Uuid(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_read_message_id", sa.Integer(), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["counterpart_id"], ["users.id"], name=op.f("fk_thread_members_counterpart_id")
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["chat_threads.id"], name=op.f("fk_thread_members_thread_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_thread_members_user_id")),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_thread_members")),
    )
    op.create_index(
        "ix_thread_members_unread",
        "thread_members",
        ["user_id"],
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_index(
        op.f("ix_thread_members_user_id_last_activity_at_thread_id"),
        "thread_members",
        ["user_id", "last_activity_at", "thread_id"],
    )
