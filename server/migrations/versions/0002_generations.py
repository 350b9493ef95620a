"""Create the tables of generations, usage, uploads, purchases and rate limits."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "generations",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("prompt", sa.String, nullable=False),
        sa.Column("style", sa.String(32), nullable=False),
        sa.Column("page_layout", sa.String(32), nullable=False),
        sa.Column("conversion_mode", sa.String(32), nullable=False),
        sa.Column("is_colored", sa.Boolean, nullable=False),
        sa.Column("input_image_key", sa.String),
        sa.Column("usage_day", sa.Date),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("attempt_number", sa.Integer, nullable=False),
        sa.Column("claimable_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("result_keys", sa.ARRAY(sa.String), nullable=False),
        sa.Column("error_code", sa.String(32)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("finished_at", sa.DateTime(timezone=True)),
        sa.Column("report_reason", sa.String(32)),
        sa.Column("reported_at", sa.DateTime(timezone=True)),
        sa.Index("ix_generations_user_id_created_at", "user_id", "created_at"),
        sa.Index("ix_generations_queue", "claimable_at", postgresql_where=sa.text("finished_at IS NULL")),
        sa.Index("ix_generations_reservations", "user_id", postgresql_where=sa.text("finished_at IS NULL")),
        sa.Index("ix_generations_reported_at", "reported_at", postgresql_where=sa.text("reported_at IS NOT NULL")),
    )
    op.create_table(
        "daily_usage",
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("day", sa.Date, primary_key=True),
        sa.Column("success_count", sa.Integer, nullable=False),
    )
    op.create_table(
        "uploads",
        sa.Column("key", sa.String, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "purchases",
        sa.Column("transaction_id", sa.String, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True),
        sa.Column("plan_id", sa.String, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.String, primary_key=True),
        sa.Column("request_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    for table_name in ("rate_limit_counters", "purchases", "uploads", "daily_usage", "generations"):
        op.drop_table(table_name)
