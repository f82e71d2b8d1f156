"""`python -m tests.drop_database` drops the test database that DATABASE_URL names."""

import asyncio
import os
import sys

from trefoil.create_database import execute_on_server, quote_database_name


async def drop_database(database_url):
    name = quote_database_name(database_url)
    if "test" not in name:
        sys.exit(f'Refusing to drop {name}: the name in DATABASE_URL must contain "test"')
    await execute_on_server(database_url, f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


if __name__ == "__main__":
    asyncio.run(drop_database(os.environ["DATABASE_URL"]))
