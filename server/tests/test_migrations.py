import pytest
from alembic import command

from tests.support.databases import ALEMBIC_CONFIG, create_temporary_database, execute_sql


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as url:
        yield url


def test_migrations_match_the_models(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    # This raises if autogeneration finds a difference.
    command.check(ALEMBIC_CONFIG)


def test_downgrade_removes_every_table(empty_database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", empty_database_url)
    command.upgrade(ALEMBIC_CONFIG, "head")

    command.downgrade(ALEMBIC_CONFIG, "base")

    query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
    assert execute_sql(empty_database_url, query) == [{"tablename": "alembic_version"}]
