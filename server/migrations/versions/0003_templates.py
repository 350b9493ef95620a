"""Create the templates table."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "templates",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("is_pro", sa.Boolean, nullable=False),
        sa.Column("keywords", sa.ARRAY(sa.String), nullable=False),
        sa.Column("sort", sa.Integer, nullable=False),
        sa.Column("is_retired", sa.Boolean, nullable=False),
        sa.Column("source_hash", sa.String, nullable=False),
        sa.Column("difficulty", sa.String(32), nullable=False),
        sa.Column("width", sa.Integer, nullable=False),
        sa.Column("height", sa.Integer, nullable=False),
        sa.Column("is_seeded", sa.Boolean, nullable=False),
        sa.Column("edited_fields", sa.ARRAY(sa.String), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("templates")
