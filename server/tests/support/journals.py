"""Large journals, written with SQL because the API would take minutes."""

from tests.support.databases import execute_sql


def insert_journal(database_url: str, plant_count: int, check_count: int) -> None:
    """Give the newest device, whose journal must be empty, plants and checks with coordinates."""
    execute_sql(
        database_url,
        """
        WITH device AS (
            UPDATE devices SET revision = $1::int + $2::int
            WHERE id = (SELECT max(id) FROM devices) RETURNING id
        ), new_plants AS (
            INSERT INTO plants (device_id, id, revision, updated_at, created_at, name)
            SELECT id, md5(n::text)::uuid, n, now(), now(), 'Basil'
            FROM device, generate_series(1, $1) AS n
        )
        INSERT INTO checks (
            device_id, id, plant_id, revision, updated_at, checked_at,
            leaf1, leaf2, leaf3, status, confidence, lat, lon
        )
        SELECT id, gen_random_uuid(), md5((n % $1 + 1)::text)::uuid, $1 + n, now(), now(),
            0, 0, 0, 0, 1, 57.6, 10.4
        FROM device, generate_series(1, $2) AS n
        """,
        plant_count,
        check_count,
    )
