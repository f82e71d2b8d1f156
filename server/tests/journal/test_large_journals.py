import json
from contextlib import closing
from http.client import HTTPConnection

import pytest

from tests.support.databases import count_lock_waiters, count_rows, execute_sql, lock_devices
from tests.support.journals import insert_journal
from tests.support.processes import wait_until

CANCEL_LARGE_UPDATE = """
    CREATE FUNCTION cancel_large_update() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        IF (SELECT count(*) FROM updated_rows) > 10000 THEN RAISE query_canceled; END IF;
        RETURN NULL;
    END $$
"""


@pytest.fixture
def statement_row_limit(database_url):
    """Cancel an update of more than 10,000 checks: a statement timeout that needs no clock."""
    execute_sql(database_url, CANCEL_LARGE_UPDATE)
    execute_sql(
        database_url,
        "CREATE TRIGGER row_limit AFTER UPDATE ON checks REFERENCING NEW TABLE AS updated_rows"
        " EXECUTE FUNCTION cancel_large_update()",
    )
    yield
    execute_sql(database_url, "DROP FUNCTION cancel_large_update CASCADE")


def test_coordinates_beyond_one_statement_are_all_deleted(
    device, database_url, statement_row_limit
):
    insert_journal(database_url, plant_count=1, check_count=20_000)

    device.send("DELETE", "/checks/coordinates").raise_for_status()

    assert count_rows(database_url, "checks WHERE lat IS NOT NULL") == 0


def test_coordinate_deletion_completes_after_its_client_disconnects(server, device, database_url):
    insert_journal(database_url, plant_count=1, check_count=10)

    with (
        lock_devices(database_url),
        closing(HTTPConnection("127.0.0.1", server.port)) as connection,
    ):
        connection.request("DELETE", "/checks/coordinates", headers=device.headers)
        wait_until(lambda: count_lock_waiters(database_url) > 0)

    wait_until(lambda: count_rows(database_url, "checks WHERE lat IS NOT NULL") == 0)


def test_deleting_a_device_searches_each_table_once(device, database_url):
    insert_journal(database_url, plant_count=20, check_count=100)

    [row] = execute_sql(database_url, "EXPLAIN (ANALYZE, FORMAT JSON) DELETE FROM devices")

    [plan] = json.loads(row["QUERY PLAN"])
    assert [cascade["Calls"] for cascade in plan["Triggers"]] == [1, 1, 1]
