"""Runs the SQL of docs/admin.md, so that the manual cannot drift from the schema."""

import re
from pathlib import Path

MANUAL_PATH = Path(__file__).parents[3] / "docs/admin.md"
# The first line of each SQL block is a comment that names the statement.
STATEMENTS = dict(
    re.findall(r"```sql\n-- (.+?)\n(.+?)```", MANUAL_PATH.read_text(encoding="utf-8"), re.DOTALL)
)


async def run_admin_statement(marketplace, name, **variables):
    """Bind `variables` where psql would substitute :'variable', and return the rows."""
    statement = re.sub(r":'(\w+)'", r":\1", STATEMENTS[name])
    return await marketplace.execute_sql(statement, **variables)


async def verify_pending_licence(marketplace):
    [licence] = await run_admin_statement(marketplace, "List pending licences")
    await run_admin_statement(marketplace, "Verify a licence", image_key=licence.image_key)


async def decide_dispute(marketplace, job, decision):
    return await run_admin_statement(
        marketplace, "Decide a dispute", order_id=job["id"], decision=decision
    )
