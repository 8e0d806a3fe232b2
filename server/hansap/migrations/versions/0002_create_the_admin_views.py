"""Create the views that the admin reads in the database console."""

from alembic import op

revision = "0002"
down_revision = "0001"

VIEWS = {
    "admin_pending_licences": """
        SELECT users.id AS user_id, users.display_name, images.key AS image_key,
               images.uploaded_at, images.jpeg
        FROM operator_profiles AS profiles
        JOIN users ON users.id = profiles.user_id
        JOIN licence_images AS images ON images.key = profiles.licence_image_key
        WHERE profiles.licence_status = 'pending'
        ORDER BY images.uploaded_at
    """,
    "admin_disputed_no_shows": """
        SELECT reports.order_id, orders.state AS order_state, orders.starts_at,
               orders.site_address, reports.created_at AS reported_at, reports.dispute_reason,
               clients.id AS client_id, clients.display_name AS client_name,
               clients.phone AS client_phone,
               operators.id AS operator_id, operators.display_name AS operator_name,
               operators.phone AS operator_phone
        FROM no_show_reports AS reports
        JOIN orders ON orders.id = reports.order_id
        JOIN users AS clients ON clients.id = orders.poster_id
        JOIN users AS operators ON operators.id = orders.assigned_operator_id
        WHERE reports.status = 'disputed' AND reports.decision IS NULL
        ORDER BY reports.created_at
    """,
    "admin_restricted_users": """
        SELECT users.id AS user_id, users.display_name, users.restricted_until, users.deleted_at,
               count(*) FILTER (WHERE strikes.kind = 'cancel') AS cancel_strike_count,
               count(*) FILTER (WHERE strikes.kind = 'no_show') AS no_show_strike_count
        FROM users
        LEFT JOIN strikes
            ON strikes.user_id = users.id AND strikes.created_at > now() - interval '30 days'
        WHERE users.restricted_until > now()
        GROUP BY users.id
        ORDER BY users.restricted_until
    """,
    "admin_reports": """
        SELECT blocks.created_at, blocks.reason, blocks.order_id, blocks.lifted_at,
               reporters.id AS reporter_id, reporters.display_name AS reporter_name,
               reported.id AS reported_id, reported.display_name AS reported_name,
               count(*) OVER (PARTITION BY blocks.blocked_id) AS reports_against_count
        FROM blocks
        JOIN users AS reporters ON reporters.id = blocks.blocker_id
        JOIN users AS reported ON reported.id = blocks.blocked_id
        ORDER BY blocks.created_at DESC
    """,
    "admin_strike_free_cancels": """
        SELECT users.id AS user_id, users.display_name, count(*) AS cancel_count,
               max(orders.closed_at) AS last_cancelled_at
        FROM orders
        JOIN users ON users.id = orders.cancelled_by
        WHERE orders.is_cancelled_after_block
        GROUP BY users.id
        ORDER BY cancel_count DESC
    """,
}


def upgrade() -> None:
    for name, query in VIEWS.items():
        op.execute(f"CREATE VIEW {name} AS {query}")
