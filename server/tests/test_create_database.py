import asyncio

import pytest

from tests.support.cluster import CLUSTER_PORTS
from tests.support.databases import count_rows, drop_database, execute_sql, generate_database_url
from tests.support.processes import find_free_port, run_module
from trefoil.create_database import create_database


@pytest.fixture
def missing_database_url():
    url = generate_database_url()
    yield url
    drop_database(url)


def test_missing_database_is_created_in_utf8(missing_database_url):
    asyncio.run(create_database(missing_database_url))

    assert execute_sql(missing_database_url, "SHOW server_encoding") == [
        {"server_encoding": "UTF8"}
    ]


def test_existing_database_keeps_its_rows(device, database_url):
    asyncio.run(create_database(database_url))

    assert count_rows(database_url, "devices") == 1


def test_unreachable_server_gives_one_line_that_names_the_setting():
    url = f"postgresql://trefoil:s3cret@127.0.0.1:{find_free_port(CLUSTER_PORTS)}/trefoil"

    result = run_module("trefoil.create_database", DATABASE_URL=url)

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "DATABASE_URL" in line
    assert "s3cret" not in line
