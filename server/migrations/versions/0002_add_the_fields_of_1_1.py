"""Add the fields of version 1.1."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

CHILD_TABLES = ("checks", "care_notes")
COUNT_COLUMNS = "healthy, watch, treat, critical"


def replace_signal_counts_key(included_columns: str) -> None:
    """Alembic's `create_primary_key` has no INCLUDE option."""
    op.drop_constraint("signal_counts_pkey", "signal_counts")
    op.execute(
        f"ALTER TABLE signal_counts ADD PRIMARY KEY (geohash5, day) INCLUDE ({included_columns})"
    )


def upgrade_signals() -> None:
    op.add_column(
        "signal_counts",
        sa.Column("garden_mask", sa.BigInteger(), server_default="0", nullable=False),
    )
    replace_signal_counts_key(f"{COUNT_COLUMNS}, garden_mask")


def downgrade_signals() -> None:
    replace_signal_counts_key(COUNT_COLUMNS)
    op.drop_column("signal_counts", "garden_mask")


def upgrade_journal() -> None:
    op.add_column("plants", sa.Column("archived_at", sa.DateTime(timezone=True)))
    op.add_column("plants", sa.Column("archive_reason", sa.Text()))
    op.add_column(
        "checks", sa.Column("symptoms", sa.ARRAY(sa.Text()), server_default="{}", nullable=False)
    )
    op.add_column("care_notes", sa.Column("kind", sa.Text()))
    op.add_column("care_notes", sa.Column("performed_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE care_notes SET performed_at = created_at")
    op.alter_column("care_notes", "performed_at", nullable=False)

    for name in ("record_count", "location_generation"):
        op.add_column("devices", sa.Column(name, sa.Integer(), server_default="0", nullable=False))
    op.execute("""
        UPDATE devices SET record_count = counts.record_count
        FROM (
            SELECT device_id, count(*) AS record_count
            FROM (
                SELECT device_id FROM plants
                UNION ALL SELECT device_id FROM checks
                UNION ALL SELECT device_id FROM care_notes
            ) AS records
            GROUP BY device_id
        ) AS counts
        WHERE counts.device_id = devices.id
    """)

    for table in CHILD_TABLES:
        op.drop_constraint(f"{table}_device_id_plant_id_fkey", table)
        op.drop_index(f"{table}_device_id_plant_id_idx", table)
        op.create_foreign_key(None, table, "devices", ["device_id"], ["id"], ondelete="CASCADE")


def downgrade_journal() -> None:
    columns = ["device_id", "plant_id"]
    for table in CHILD_TABLES:
        op.drop_constraint(f"{table}_device_id_fkey", table)
        op.create_index(f"{table}_device_id_plant_id_idx", table, columns)
        op.create_foreign_key(
            None, table, "plants", columns, ["device_id", "id"], ondelete="CASCADE"
        )
    op.drop_column("devices", "location_generation")
    op.drop_column("devices", "record_count")
    op.drop_column("care_notes", "performed_at")
    op.drop_column("care_notes", "kind")
    op.drop_column("checks", "symptoms")
    op.drop_column("plants", "archive_reason")
    op.drop_column("plants", "archived_at")


def upgrade() -> None:
    upgrade_signals()
    upgrade_journal()


def downgrade() -> None:
    downgrade_journal()
    downgrade_signals()
