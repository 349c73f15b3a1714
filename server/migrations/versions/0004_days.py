"""Create days, season statistics, planned routes and tombstones"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute(sa.schema.CreateSequence(sa.Sequence("sync_revisions")))
    op.create_table(
        "planned_routes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("area_id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("feature_ids", sa.JSON(), nullable=False),
        sa.Column("steps", sa.JSON(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("vertical_m", sa.Double(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_planned_routes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_planned_routes")),
    )
    op.create_index(
        op.f("ix_planned_routes_user_id_revision"),
        "planned_routes",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "season_stats",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("season", sa.String(), nullable=False),
        sa.Column("days", sa.Integer(), nullable=False),
        sa.Column("runs", sa.BigInteger(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("vertical_m", sa.Double(), nullable=False),
        sa.Column("moving_sec", sa.BigInteger(), nullable=False),
        sa.Column("max_speed_kmh", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_season_stats_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "season", name=op.f("pk_season_stats")),
    )
    op.create_table(
        "ski_days",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("utc_offset_min", sa.Integer(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("season", sa.String(), nullable=False),
        sa.Column("health_saved", sa.Boolean(), nullable=False),
        sa.Column("has_track", sa.Boolean(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("title_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("area_id", sa.String(), nullable=True),
        sa.Column("area_name", sa.String(), nullable=True),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("vertical_m", sa.Double(), nullable=False),
        sa.Column("moving_sec", sa.BigInteger(), nullable=False),
        sa.Column("max_speed_kmh", sa.Double(), nullable=False),
        sa.Column("run_count", sa.Integer(), nullable=False),
        sa.Column("analysis_json", sa.String(), nullable=False),
        sa.Column("analysis_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ski_days_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_ski_days")),
    )
    op.create_index(
        op.f("ix_ski_days_user_id_revision"), "ski_days", ["user_id", "revision"], unique=False
    )
    op.create_index(
        op.f("ix_ski_days_user_id_season_started_at"),
        "ski_days",
        ["user_id", "season", "started_at"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("record_type", sa.String(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tombstones_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", "record_type", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_user_id_record_type_revision"),
        "tombstones",
        ["user_id", "record_type", "revision"],
        unique=False,
    )
