"""Create the tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "devices",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("credential_hash", sa.LargeBinary(), nullable=False),
        sa.Column("sync_epoch", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("devices_pkey")),
        sa.UniqueConstraint("credential_hash", name=op.f("devices_credential_hash_key")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("rate_limit_counters_pkey")),
    )
    op.create_index(
        op.f("rate_limit_counters_expires_at_idx"), "rate_limit_counters", ["expires_at"]
    )
    op.create_table(
        "signal_counts",
        sa.Column("geohash5", sa.Text(collation="C"), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("healthy", sa.Integer(), nullable=False),
        sa.Column("watch", sa.Integer(), nullable=False),
        sa.Column("treat", sa.Integer(), nullable=False),
        sa.Column("critical", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "geohash5",
            "day",
            name=op.f("signal_counts_pkey"),
            postgresql_include=["healthy", "watch", "treat", "critical"],
        ),
    )
    op.create_table(
        "signals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("geohash5", sa.Text(collation="C"), nullable=False),
        sa.Column("status", sa.SmallInteger(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("signals_pkey")),
    )
    op.create_index(op.f("signals_day_idx"), "signals", ["day"])
    op.create_table(
        "plants",
        sa.Column("device_id", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("species", sa.Text(), nullable=True),
        sa.Column("location_label", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("plants_device_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", "id", name=op.f("plants_pkey")),
    )
    op.create_index(op.f("plants_device_id_revision_idx"), "plants", ["device_id", "revision"])
    op.create_table(
        "care_notes",
        sa.Column("device_id", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("plant_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id", "plant_id"],
            ["plants.device_id", "plants.id"],
            name=op.f("care_notes_device_id_plant_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_id", "id", name=op.f("care_notes_pkey")),
    )
    op.create_index(
        op.f("care_notes_device_id_plant_id_idx"), "care_notes", ["device_id", "plant_id"]
    )
    op.create_index(
        op.f("care_notes_device_id_revision_idx"), "care_notes", ["device_id", "revision"]
    )
    op.create_table(
        "checks",
        sa.Column("device_id", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("plant_id", sa.Uuid(), nullable=False),
        sa.Column("leaf1", sa.SmallInteger(), nullable=False),
        sa.Column("leaf2", sa.SmallInteger(), nullable=False),
        sa.Column("leaf3", sa.SmallInteger(), nullable=False),
        sa.Column("status", sa.SmallInteger(), nullable=False),
        sa.Column("confidence", sa.Float(), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lon", sa.Float(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id", "plant_id"],
            ["plants.device_id", "plants.id"],
            name=op.f("checks_device_id_plant_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_id", "id", name=op.f("checks_pkey")),
    )
    op.create_index(op.f("checks_device_id_plant_id_idx"), "checks", ["device_id", "plant_id"])
    op.create_index(op.f("checks_device_id_revision_idx"), "checks", ["device_id", "revision"])


def downgrade() -> None:
    op.drop_table("checks")
    op.drop_table("care_notes")
    op.drop_table("plants")
    op.drop_table("signals")
    op.drop_table("signal_counts")
    op.drop_table("rate_limit_counters")
    op.drop_table("devices")
