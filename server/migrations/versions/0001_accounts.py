"""Create the tables for users, sign-in and the synced library."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.String, unique=True),
        sa.Column("time_zone", sa.String, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pro_expires_at", sa.DateTime(timezone=True)),
        sa.Column("tracking_allowed", sa.Boolean, nullable=False),
        sa.Column("usage_day", sa.Date, nullable=False),
        sa.Column("usage_resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("inherited_usage_count", sa.Integer, nullable=False),
    )
    op.create_table(
        "access_tokens",
        sa.Column("token_hash", sa.String, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "email_codes",
        sa.Column(
            "token_hash", sa.String, sa.ForeignKey("access_tokens.token_hash", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("code_hash", sa.String, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
    )
    op.create_table(
        "synced_libraries",
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("last_sequence", sa.BigInteger, nullable=False),
        sa.Column("byte_count", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "synced_records",
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("kind", sa.String, primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("revision", sa.String, nullable=False),
        sa.Column("sequence", sa.BigInteger, nullable=False),
        sa.Column("is_deleted", sa.Boolean, nullable=False),
        sa.Column("content", sa.Text, nullable=False),
        sa.Column("byte_count", sa.Integer, nullable=False),
    )
    op.create_index("ix_synced_records_changes", "synced_records", ["user_id", "kind", "sequence"])


def downgrade() -> None:
    for table_name in ("synced_records", "synced_libraries", "email_codes", "access_tokens", "users"):
        op.drop_table(table_name)
