from contextlib import ExitStack
from datetime import datetime

import pytest
from fastapi.testclient import TestClient

from tests.support.databases import create_temporary_database, execute_sql, migrate_database
from tests.support.devices import DeviceClient
from tests.support.factories import build_plant
from tests.support.processes import JWT_SECRET, ServerProcess
from trefoil.application import create_app
from trefoil.config import Settings
from trefoil.dependencies import get_current_time


def create_test_app(database_url, **settings):
    return create_app(Settings(database_url=database_url, jwt_secret=JWT_SECRET, **settings))


@pytest.fixture(scope="session")
def session_database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture
def database_url(session_database_url):
    """The migrated database of the session, emptied."""
    execute_sql(
        session_database_url,
        "WITH a AS (DELETE FROM signals), b AS (DELETE FROM signal_counts),"
        " c AS (DELETE FROM rate_limit_counters) DELETE FROM devices",
    )
    return session_database_url


@pytest.fixture(scope="session")
def session_client(session_database_url):
    with TestClient(create_test_app(session_database_url)) as client:
        yield client


@pytest.fixture
def client(session_client, database_url):
    """A client of an application in this process, with the default settings."""
    yield session_client
    session_client.app.dependency_overrides.clear()
    session_client.app_state["region_cache"].regions_by_cell_and_day.clear()


@pytest.fixture
def create_client(database_url):
    """Start another application in this process, with other settings or another address."""
    with ExitStack() as stack:

        def start_client(address="192.0.2.1", url=database_url, **settings):
            app = create_test_app(url, **settings)
            return stack.enter_context(TestClient(app, client=(address, 50000)))

        yield start_client


@pytest.fixture
def set_time():
    """Set the clock of the routes. Use future times: the jobs delete rows by the real clock."""

    def override_clock(client, timestamp):
        now = datetime.fromisoformat(timestamp)
        client.app.dependency_overrides[get_current_time] = lambda: now

    return override_clock


@pytest.fixture
def device(client):
    return DeviceClient(client)


@pytest.fixture
def plant(device):
    """A plant that `device` has stored."""
    return device.put_record("plants", build_plant()).json()


@pytest.fixture(scope="session")
def server(session_database_url):
    """Uvicorn with two workers, on the same database as `client`."""
    with ServerProcess(session_database_url) as process:
        yield process


@pytest.fixture
def server_device(server, database_url):
    with server.create_client() as client:
        yield DeviceClient(client)
