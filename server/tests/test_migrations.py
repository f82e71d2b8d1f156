from alembic import command

from tests.support.databases import ALEMBIC_CONFIG, create_temporary_database, execute_sql


def test_migrations_match_the_models(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    # This raises if autogeneration finds a difference.
    command.check(ALEMBIC_CONFIG)


def test_downgrade_removes_every_table(monkeypatch):
    with create_temporary_database() as url:
        monkeypatch.setenv("DATABASE_URL", url)
        command.upgrade(ALEMBIC_CONFIG, "head")

        command.downgrade(ALEMBIC_CONFIG, "base")

        query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
        assert execute_sql(url, query) == [{"tablename": "alembic_version"}]
