"""Add the fields of version 1.1."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

COUNT_COLUMNS = "healthy, watch, treat, critical"


def replace_signal_counts_key(included_columns: str) -> None:
    """Alembic's `create_primary_key` has no INCLUDE option."""
    op.drop_constraint("signal_counts_pkey", "signal_counts")
    op.execute(
        f"ALTER TABLE signal_counts ADD PRIMARY KEY (geohash5, day) INCLUDE ({included_columns})"
    )


def upgrade() -> None:
    op.add_column(
        "signal_counts",
        sa.Column("garden_mask", sa.BigInteger(), server_default="0", nullable=False),
    )
    replace_signal_counts_key(f"{COUNT_COLUMNS}, garden_mask")


def downgrade() -> None:
    replace_signal_counts_key(COUNT_COLUMNS)
    op.drop_column("signal_counts", "garden_mask")
